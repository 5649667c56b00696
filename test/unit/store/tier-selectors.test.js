import { createFakeBilling } from '#dev/stand-ins/billing.js'
import { refreshEntitlement } from '#src/store/entitlement.js'
import { addRecord } from '#src/store/record-editing.js'
import { removeRecord } from '#src/store/record-removal.js'
import { selectHasCapacity, selectSavedCount } from '#src/store/tier-selectors.js'
import {
  buildList,
  buildRecordDocument,
  buildRecordFields,
  buildWantItem
} from '#test/support/builders.js'
import { installFakeClock, launchStore, undoToast } from '#test/support/store/launch-store.js'

installFakeClock()

test.each([
  ['free', 24, 5, { records: true, wantItems: false }],
  ['free', 25, 4, { records: false, wantItems: true }],
  ['trial', 25, 5, { records: true, wantItems: true }],
  ['subscribed', 40, 9, { records: true, wantItems: true }],
  ['lapsed', 40, 9, { records: false, wantItems: false }]
])(
  'a %s user with %i records and %i want items can add %j',
  async (subscriptionStatus, recordCount, wantItemCount, expectedCapacity) => {
    const store = await launchStore({
      recordDocuments: buildList(recordCount, () => buildRecordDocument()),
      wantItems: buildList(wantItemCount, () => buildWantItem()),
      billing: createFakeBilling({ subscriptionStatus })
    })

    await store.dispatch(refreshEntitlement())

    expect({
      records: store.select(selectHasCapacity, 'records'),
      wantItems: store.select(selectHasCapacity, 'wantItems')
    }).toEqual(expectedCapacity)
  }
)

describe('after a removal at the free limit', () => {
  let store

  beforeEach(async () => {
    const recordDocuments = buildList(25, () => buildRecordDocument())
    store = await launchStore({ recordDocuments })
    store.dispatch(removeRecord(recordDocuments[0].record.id))
  })

  test('a record can be added at once', () => {
    expect(store.select(selectHasCapacity, 'records')).toBe(true)
  })

  test('Undo succeeds even when the shelf is full again', () => {
    store.dispatch(addRecord({ fields: buildRecordFields() }))

    undoToast(store, 0)

    expect(store.select(selectSavedCount, 'records')).toBe(26)
  })
})
