import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { Notice } from '#src/components/common/notice.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Section, SectionBody } from '#src/components/common/section.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { Dialog } from '#src/components/overlay/dialog.jsx'
import { formatDate } from '#src/domain/display-format.js'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { ROUTES } from '#src/navigation/routes.js'
import { exportCollection, markBackupMade } from '#src/store/file-transfer.js'
import { selectSettings } from '#src/store/settings.js'

export function DataSection () {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { openOverlay } = useOverlay()
  const { lastExportedAt } = useSelector(selectSettings)
  const [activeFormat, setActiveFormat] = useState(null)
  const [hasExportFailed, setHasExportFailed] = useState(false)
  const backupText = lastExportedAt ? `last made ${formatDate(lastExportedAt)}` : 'none made yet'

  function confirmBackup () {
    openOverlay(
      <Dialog
        title='Was the backup saved?'
        message='Your phone does not say whether the file was saved or sent.'
        confirmLabel='Yes, it was'
        cancelLabel='No'
        onConfirm={() => dispatch(markBackupMade())}
      />
    )
  }

  async function runExport (format) {
    setActiveFormat(format)
    setHasExportFailed(false)
    try {
      const shareStatus = await dispatch(exportCollection(format))
      if (shareStatus === 'unknown' && format === 'json') confirmBackup()
    } catch {
      setHasExportFailed(true)
    }
    setActiveFormat(null)
  }

  function renderExportRow ({ format, title, subtitle }) {
    return (
      <Row
        title={title}
        subtitle={format === activeFormat ? 'Preparing…' : subtitle}
        iconName='arrow-up-from-line'
        disabled={activeFormat !== null}
        onPress={() => runExport(format)}
      />
    )
  }

  return (
    <Section title='Your data'>
      {renderExportRow({ format: 'csv', title: 'Export CSV', subtitle: 'For spreadsheets' })}
      {renderExportRow({
        format: 'json',
        title: 'Export JSON',
        subtitle: `Full backup · ${backupText}`
      })}
      {hasExportFailed && (
        <Notice
          isError
          title='Export failed.'
          message='The file could not be written or shared. Free some space and try again.'
        />
      )}
      <Row
        title='Import'
        subtitle='Discogs, a spreadsheet or a backup'
        iconName='arrow-down-to-line'
        onPress={() => navigation.navigate(ROUTES.import)}
      />
      <SectionBody>
        <Caption>Cloud backups leave out your collection, so Export JSON is your backup.</Caption>
      </SectionBody>
    </Section>
  )
}
