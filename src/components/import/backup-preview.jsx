import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { Notice } from '#src/components/common/notice.jsx'
import { Panel, PanelCaption, PanelFigure } from '#src/components/common/panel.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Section } from '#src/components/common/section.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { BottomBar } from '#src/components/layout/bottom-bar.jsx'
import { PageContent } from '#src/components/layout/page.jsx'
import { formatCount, formatDate, formatNumber, pluralizeNoun } from '#src/domain/display-format.js'
import { planRestore } from '#src/import/restore-plan.js'
import { ROUTES } from '#src/navigation/routes.js'
import { saveCollectionChanges, selectCollection } from '#src/store/collection.js'
import { selectIsPro } from '#src/store/entitlement.js'

const COUNT_LABELS = {
  addedRecords: 'New records',
  updatedRecords: 'Updated records',
  plays: 'Plays',
  cleanings: 'Cleans',
  styluses: 'Styluses',
  wantItems: 'Wants'
}

function OverLimitNotice ({ counts: { overLimitRecords, overLimitWantItems } }) {
  const navigation = useNavigation()
  const countTexts = [
    overLimitRecords > 0 && formatCount(overLimitRecords, 'record'),
    overLimitWantItems > 0 && formatCount(overLimitWantItems, 'want')
  ].filter(Boolean)
  if (countTexts.length === 0) return null
  const reason = overLimitRecords > 0 ? 'records' : 'wantItems'
  const openPaywall = () => navigation.navigate(ROUTES.paywall, { reason })
  return (
    <Notice title='Over the free limit.' message={`${countTexts.join(' and ')} will be left out.`}>
      <Button isSmall variant='inverse' label='Upgrade' onPress={openPaywall} />
    </Notice>
  )
}

export function BackupPreview ({ backup, onConfirm }) {
  const collection = useSelector(selectCollection)
  const isPro = useSelector(selectIsPro)
  const { changes, counts } = useMemo(
    () => planRestore({ backup, collection, isPro }),
    [backup, collection, isPro]
  )
  const countNames = Object.keys(COUNT_LABELS).filter((countName) => counts[countName] > 0)
  const hasChanges = countNames.length > 0 || changes.settings !== null
  const totalText = `${formatNumber(backup.collection.recordDocuments.length)} in the backup`

  function confirmRestore () {
    const addedText =
      `${formatCount(counts.addedRecords, 'record')} and ${formatCount(counts.plays, 'play')}`
    onConfirm({
      action: saveCollectionChanges(changes),
      summary: { destination: 'records', title: 'Backup restored', message: `${addedText} added.` }
    })
  }

  return (
    <>
      <PageContent>
        <Panel>
          <PanelCaption text={`Backup of ${formatDate(backup.exportedAt)}`} />
          <PanelFigure
            value={formatNumber(counts.addedRecords)}
            label={`${pluralizeNoun(counts.addedRecords, 'new record')} · ${totalText}`}
          />
        </Panel>
        <OverLimitNotice counts={counts} />
        <Section title='To restore'>
          {countNames.map((name) => (
            <Row key={name} title={COUNT_LABELS[name]} value={formatNumber(counts[name])} />
          ))}
          {changes.settings !== null && <Row title='Settings' iconName='check' />}
          {!hasChanges && <Row title='This backup adds nothing new.' />}
        </Section>
        <Caption>A restore adds to what is on this phone. It deletes nothing.</Caption>
      </PageContent>
      <BottomBar>
        <Button
          label='Restore backup'
          variant='primary'
          disabled={!hasChanges}
          onPress={confirmRestore}
        />
      </BottomBar>
    </>
  )
}
