import { APP_NAME } from '#src/config.js'
import { ESTIMATE_CAPTION } from '#src/domain/display-format.js'

import { createExportData } from './export-data.js'
import { createFileName } from './file-name.js'

/** Increment when an earlier release would misread the file. Every version stays readable. */
export const FORMAT_VERSION = 1

/** Returns `[{ name, content }]` with the one file that is also the backup. */
export function createJsonExport ({ collection, now }) {
  const backup = {
    app: APP_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    estimateNote: ESTIMATE_CAPTION,
    ...createExportData(collection)
  }
  const name = createFileName({ subject: 'backup', extension: 'json', now })
  return [{ name, content: `${JSON.stringify(backup, null, 2)}\n` }]
}
