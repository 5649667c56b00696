import { Button } from '#src/components/common/button.jsx'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { Text } from '#src/components/common/text.jsx'
import { BottomBar } from '#src/components/layout/bottom-bar.jsx'
import { PageContent } from '#src/components/layout/page.jsx'
import { DuplicateNotice } from '#src/components/record/duplicate-notice.jsx'
import { useAnnouncement } from '#src/hooks/use-announcement.js'

const CONTENT_BY_STATUS = {
  loaded: {
    iconName: 'search-x',
    title: 'No release found',
    explanation: 'MusicBrainz does not list this one. You can enter the record yourself.'
  },
  offline: {
    iconName: 'wifi-off',
    title: 'Lookup unavailable',
    explanation: 'You seem to be offline. Try again, or enter the record yourself.'
  },
  failed: {
    iconName: 'triangle-alert',
    title: 'Lookup unavailable',
    explanation: 'MusicBrainz did not answer. Try again, or enter the record yourself.'
  }
}

/** A finished lookup that has no releases to show. `barcode` is undefined for a name search. */
export function LookupProblem ({ status, barcode, onRetry, onEnterByHand }) {
  const { iconName, title, explanation } = CONTENT_BY_STATUS[status]
  const canRetry = status !== 'loaded'
  const message = (
    <>
      {explanation}
      {barcode && <> Barcode <Text variant='bodyStrong'>{barcode}</Text> is kept.</>}
    </>
  )
  useAnnouncement(title)
  return (
    <>
      <PageContent>
        <EmptyState iconName={iconName} title={title} message={message} />
        <DuplicateNotice barcode={barcode} />
      </PageContent>
      <BottomBar>
        {canRetry && <Button label='Retry' variant='primary' onPress={onRetry} />}
        <Button
          label='Enter by hand'
          variant={canRetry ? 'outlined' : 'primary'}
          onPress={onEnterByHand}
        />
      </BottomBar>
    </>
  )
}
