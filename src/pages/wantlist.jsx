import { useSelector } from 'react-redux'

import { Divider } from '#src/components/common/divider.jsx'
import { CollectionHeader } from '#src/components/layout/collection-header.jsx'
import { PageList } from '#src/components/layout/page-list.jsx'
import { Page } from '#src/components/layout/page.jsx'
import { EmptyWantlist } from '#src/components/wantlist/empty-wantlist.jsx'
import { WantItemRow } from '#src/components/wantlist/want-item-row.jsx'
import { useTierLimit } from '#src/hooks/use-tier-limit.js'
import { ROUTES } from '#src/navigation/routes.js'
import { selectWantItems } from '#src/store/want-items.js'

export function WantlistPage ({ navigation }) {
  const wantItems = useSelector(selectWantItems)
  const runWithinWantItemLimit = useTierLimit('wantItems')
  const runWithinRecordLimit = useTierLimit('records')

  function openWantItemForm () {
    runWithinWantItemLimit(() => navigation.navigate(ROUTES.wantItemForm))
  }

  function openRecordForm ({ id, title, artist, formatNote }) {
    const params = { wantItemId: id, initialFields: { title, artist, format: formatNote } }
    runWithinRecordLimit(() => navigation.navigate(ROUTES.recordForm, params))
  }

  return (
    <Page>
      <CollectionHeader
        title='Wantlist'
        collectionName='wantItems'
        noun='want'
        onAdd={openWantItemForm}
      />
      <PageList
        data={wantItems}
        renderItem={({ item }) => (
          <WantItemRow wantItem={item} onAcquire={() => openRecordForm(item)} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyWantlist onAdd={openWantItemForm} />}
      />
    </Page>
  )
}
