import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { BackupPreview } from '#src/components/import/backup-preview.jsx'
import { CsvPreview } from '#src/components/import/csv-preview.jsx'
import { FileChooser } from '#src/components/import/file-chooser.jsx'
import { ImportResult } from '#src/components/import/import-result.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { Page } from '#src/components/layout/page.jsx'
import { warmCaches } from '#src/store/lifecycle.js'

/** Route parameters: `destination`, optional, preselects 'records' or 'wantItems'. */
export function ImportPage ({ route }) {
  const dispatch = useDispatch()
  const [parsedFile, setParsedFile] = useState(null)
  const [summary, setSummary] = useState(null)

  async function startSaving (confirmation) {
    setSummary(confirmation.summary)
    await dispatch(confirmation.action)
    dispatch(warmCaches())
  }

  function renderStep () {
    if (summary !== null) return <ImportResult summary={summary} />
    if (parsedFile === null) return <FileChooser onFileParsed={setParsedFile} />
    if (parsedFile.kind === 'backup') {
      return <BackupPreview backup={parsedFile.backup} onConfirm={startSaving} />
    }
    return (
      <CsvPreview
        parsedFile={parsedFile}
        initialDestination={route.params?.destination}
        onConfirm={startSaving}
      />
    )
  }

  return (
    <Page>
      <StackHeader title={parsedFile?.kind === 'backup' ? 'Restore' : 'Import'} hasCloseButton />
      {renderStep()}
    </Page>
  )
}
