import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { DayHeader, LoggedPlay } from '#src/components/care/play-history-rows.jsx'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { TabLinkButton } from '#src/components/common/tab-link-button.jsx'
import { DeferredContent } from '#src/components/layout/deferred-content.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { PageList } from '#src/components/layout/page-list.jsx'
import { Page } from '#src/components/layout/page.jsx'
import { selectPlayCount, selectPlayHistory } from '#src/store/listening-selectors.js'

const PAGE_PLAY_COUNT = 200

function createListItems (days) {
  return days.flatMap((day) => [
    { id: day.startedAt, type: 'day', day },
    ...day.plays.map((play) => ({ id: play.id, type: 'play', play }))
  ])
}

const getItemType = (item) => item.type

function renderItem ({ item }) {
  return item.type === 'day' ? <DayHeader day={item.day} /> : <LoggedPlay play={item.play} />
}

function PlayHistoryList () {
  const [minPlayCount, setMinPlayCount] = useState(PAGE_PLAY_COUNT)
  const totalPlayCount = useSelector(selectPlayCount)
  const days = useSelector((state) => selectPlayHistory(state, minPlayCount))
  const items = useMemo(() => createListItems(days), [days])

  function loadOlderPlays () {
    const loadedPlayCount = items.length - days.length
    if (loadedPlayCount < totalPlayCount) setMinPlayCount(loadedPlayCount + PAGE_PLAY_COUNT)
  }

  return (
    <PageList
      testID='play-history'
      data={items}
      getItemType={getItemType}
      renderItem={renderItem}
      onEndReached={loadOlderPlays}
      onEndReachedThreshold={2}
      ListEmptyComponent={
        <EmptyState
          iconName='play'
          title='No plays yet'
          message='Tap Log play when you put a record on, and it appears here.'
        >
          <TabLinkButton />
        </EmptyState>
      }
    />
  )
}

export function PlayHistoryPage () {
  return (
    <Page>
      <StackHeader title='Play history' />
      <DeferredContent><PlayHistoryList /></DeferredContent>
    </Page>
  )
}
