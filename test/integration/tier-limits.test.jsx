import { screen } from '@testing-library/react-native'

import { fillFields, pressControls, saveForm } from '#test/support/app/actions.js'
import { buildShelf, buildWantlist } from '#test/support/app/collections.js'
import { runAndSettle } from '#test/support/app/device.js'
import { getControl, getHeading, getStoredValues } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'

const TRIAL_LABEL = 'Start 7-day free trial'
const FIELDS = { Title: 'Kind of Blue', Artist: 'Miles Davis' }

test('a free user can add a 25th record', async () => {
  await renderApp({ recordDocuments: buildShelf(24) })

  await pressControls('Add', 'Enter by hand')
  await saveForm(FIELDS)
  await pressControls('Back')

  expect(screen.getByText('25 of 25')).toBeOnTheScreen()
})

describe('at both free limits', () => {
  let app

  beforeEach(async () => {
    app = await renderApp({ recordDocuments: buildShelf(25), wantItems: buildWantlist(5) })
  })

  test.each([
    [['Add'], 'Add a record'],
    [['Wantlist', 'Add'], 'New want'],
    [['Care', 'Upgrade to Pro'], 'Cleaning due'],
    [['Care', 'Stats', 'Upgrade to Pro'], 'Most played']
  ])('a purchase after %j continues to "%s"', async (controlNames, expectedHeading) => {
    await pressControls(...controlNames, TRIAL_LABEL)

    expect(getHeading(expectedHeading)).toBeOnTheScreen()
  })

  test('a purchase after Got it continues with that want', async () => {
    await pressControls('Wantlist', 'Got it: Want 03', TRIAL_LABEL)

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Want 03')
  })

  test('a purchase that completes while Terms covers the paywall continues on return', async () => {
    await pressControls('Add', 'Terms')
    await runAndSettle(() => app.billing.setSubscriptionStatus('subscribed'))
    await pressControls('Back')

    expect(getHeading('Add a record')).toBeOnTheScreen()
  })

  test('an abandoned Add does not continue after a later purchase', async () => {
    await pressControls('Add', 'Close', 'Care', 'Upgrade to Pro', TRIAL_LABEL, 'Shelf')

    expect(getHeading('Shelf')).toBeOnTheScreen()
  })
})

describe('when the subscription lapses while a form is open', () => {
  let app

  beforeEach(async () => {
    app = await renderApp({
      recordDocuments: buildShelf(25),
      wantItems: buildWantlist(5),
      subscriptionStatus: 'subscribed'
    })
  })

  async function saveAfterLapse () {
    await fillFields(FIELDS)
    await runAndSettle(() => app.billing.setSubscriptionStatus('lapsed'))
    await pressControls('Save')
  }

  test('a purchase saves the new record', async () => {
    await pressControls('Add', 'Enter by hand')
    await saveAfterLapse()
    await pressControls('Subscribe')

    expect(getHeading('Kind of Blue')).toBeOnTheScreen()
    expect(getStoredValues(app.storage, 'record:')).toHaveLength(26)
  })

  test('closing the paywall keeps the typed record unsaved', async () => {
    await pressControls('Add', 'Enter by hand')
    await saveAfterLapse()
    await pressControls('Close')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kind of Blue')
    expect(getStoredValues(app.storage, 'record:')).toHaveLength(25)
  })

  test('a purchase saves the new want', async () => {
    await pressControls('Wantlist', 'Add')
    await saveAfterLapse()
    await pressControls('Subscribe')

    expect(getControl('Kind of Blue')).toBeOnTheScreen()
    expect(screen.getByText('6 wants')).toBeOnTheScreen()
  })

  test('an edit of a saved record needs no purchase', async () => {
    await pressControls('Album 01', 'Edit')
    await saveAfterLapse()

    expect(getHeading('Kind of Blue')).toBeOnTheScreen()
  })
})
