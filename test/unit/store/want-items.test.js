import { addRecord } from '#src/store/record-editing.js'
import { deleteWantItemWithUndo, putWantItem, selectWantItems } from '#src/store/want-items.js'
import { buildRecordFields, buildWantItem } from '#test/support/builders.js'
import {
  installFakeClock,
  launchStore,
  restartStore,
  undoToast
} from '#test/support/store/launch-store.js'

const OLDER_ITEM = buildWantItem({ createdAt: '2026-01-01T12:00:00.000Z' })
const NEWER_ITEM = buildWantItem({ createdAt: '2026-02-01T12:00:00.000Z' })

let store

const getStoredWantItems = async () => (await restartStore(store)).select(selectWantItems)

installFakeClock()

beforeEach(async () => {
  store = await launchStore({ wantItems: [OLDER_ITEM, NEWER_ITEM] })
})

test('lists the most recently added want item first', () => {
  expect(store.select(selectWantItems)).toEqual([NEWER_ITEM, OLDER_ITEM])
})

test('an edit replaces the stored want item', async () => {
  const editedItem = { ...OLDER_ITEM, targetPrice: 12.5 }

  store.dispatch(putWantItem(editedItem))

  expect(await getStoredWantItems()).toEqual([NEWER_ITEM, editedItem])
})

test('each deletion has its own Undo', async () => {
  store.dispatch(deleteWantItemWithUndo(OLDER_ITEM))
  store.dispatch(deleteWantItemWithUndo(NEWER_ITEM))

  undoToast(store, 0)

  expect(await getStoredWantItems()).toEqual([OLDER_ITEM])
})

test('saving the record of Got it deletes only that want item', async () => {
  store.dispatch(addRecord({ fields: buildRecordFields(), wantItemId: NEWER_ITEM.id }))

  expect(await getStoredWantItems()).toEqual([OLDER_ITEM])
})
