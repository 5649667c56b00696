import { useSelector } from 'react-redux'

import { CollectionHeader } from '#src/components/layout/collection-header.jsx'
import { Page } from '#src/components/layout/page.jsx'
import { AddSheet } from '#src/components/shelf/add-sheet.jsx'
import { EmptyShelf } from '#src/components/shelf/empty-shelf.jsx'
import { ShelfList } from '#src/components/shelf/shelf-list.jsx'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { useTierLimit } from '#src/hooks/use-tier-limit.js'
import { selectRecordCount } from '#src/store/record-documents.js'

export function ShelfPage ({ navigation }) {
  const { openOverlay } = useOverlay()
  const runWithinLimit = useTierLimit('records')
  const isEmpty = useSelector((state) => selectRecordCount(state) === 0)

  const openAddSheet = () => runWithinLimit(() => openOverlay(<AddSheet />))
  const openAddPage = (routeName) => runWithinLimit(() => navigation.navigate(routeName))

  return (
    <Page isFullWidth={!isEmpty}>
      <CollectionHeader title='Shelf' collectionName='records' noun='record' onAdd={openAddSheet} />
      {isEmpty ? <EmptyShelf onAdd={openAddPage} /> : <ShelfList />}
    </Page>
  )
}
