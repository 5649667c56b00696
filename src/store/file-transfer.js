// Moves the collection through the file service: out as an export, and in as a file to preview.

import { createCsvExport } from '#src/export/csv-export.js'
import { createJsonExport } from '#src/export/json-export.js'
import { assertFileSize, parseImportFile } from '#src/import/import-file.js'
import { selectCollection } from './collection.js'
import { yieldToEventLoop } from './event-loop.js'
import { updateSettings } from './settings.js'

const EXPORT_FORMATS = {
  csv: { createFiles: createCsvExport, mimeType: 'text/csv' },
  json: { createFiles: createJsonExport, mimeType: 'application/json' }
}

export const markBackupMade = () => updateSettings({ lastExportedAt: new Date().toISOString() })

/**
 * Opens the share sheet with the export in `format`, and resolves to 'shared', 'cancelled' or
 * 'unknown'. Rejects when the export cannot be written.
 */
export const exportCollection = (format) => async (dispatch, getState, { fileService }) => {
  await yieldToEventLoop()
  const { createFiles, mimeType } = EXPORT_FORMATS[format]
  const files = createFiles({ collection: selectCollection(getState()), now: new Date() })
  const shareStatus = await fileService.shareFiles({ files, mimeType })
  if (shareStatus === 'shared' && format === 'json') dispatch(markBackupMade())
  return shareStatus
}

/** Resolves to the result of `parseImportFile`, or to null when the user cancels the picker. */
export const pickImportFile = () => async (dispatch, getState, { fileService }) => {
  const file = await fileService.pickFile()
  if (file === null) return null
  assertFileSize(file)
  return parseImportFile({ name: file.name, bytes: await file.readBytes(), now: new Date() })
}
