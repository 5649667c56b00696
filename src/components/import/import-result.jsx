import { useSelector } from 'react-redux'

import { EmptyState } from '#src/components/common/empty-state.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Panel, PanelCaption, PanelFigure } from '#src/components/common/panel.jsx'
import { TabLinkButton } from '#src/components/common/tab-link-button.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { PageContent } from '#src/components/layout/page.jsx'
import { BlankSleeve } from '#src/components/record/sleeve-with-disc.jsx'
import { formatNumber } from '#src/domain/display-format.js'
import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { selectStorageStatus } from '#src/store/storage-status.js'
import { TILE_COLORS } from '#src/styles/tile-colors.js'
import { DESTINATIONS } from './destinations.js'

function ImportSummary ({ summary: { destination, title, message } }) {
  useAnnouncement(title)
  return (
    <EmptyState
      illustration={
        <BlankSleeve colors={TILE_COLORS.sage}><Icon name='check' size={32} /></BlankSleeve>
      }
      title={title}
      message={message}
    >
      <TabLinkButton tabName={DESTINATIONS[destination].tabName} variant='primary' />
    </EmptyState>
  )
}

/** Shows progress until every write is stored, and only then `summary`. */
export function ImportResult ({ summary }) {
  const { pendingWriteCount, hasWriteFailed } = useSelector(selectStorageStatus)
  if (pendingWriteCount === 0) return <PageContent><ImportSummary summary={summary} /></PageContent>
  return (
    <PageContent>
      <Panel>
        <PanelCaption text={hasWriteFailed ? 'Saving stopped' : 'Saving'} />
        <PanelFigure value={formatNumber(pendingWriteCount)} label='still to save' />
      </Panel>
      <Caption>If this is interrupted, choose the same file again. Nothing is added twice.</Caption>
    </PageContent>
  )
}
