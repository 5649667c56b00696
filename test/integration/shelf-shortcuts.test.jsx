import { screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'

import { fillFields, pressControls, saveForm, sendEvent } from '#test/support/app/actions.js'
import { buildShelf } from '#test/support/app/collections.js'
import {
  getControl,
  getHeading,
  getShelfTitles,
  getStoredValues
} from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildList, buildRecordDocument } from '#test/support/builders.js'

const LOGGING_ACTIONS = [
  ['Log play', { plays: [{ minutes: 40 }], cleanings: [] }],
  ['Log one side', { plays: [{ minutes: 20 }], cleanings: [] }],
  ['Log clean', { plays: [], cleanings: [{ cleanedAt: expect.stringMatching(/^2026-06-15/) }] }]
]

async function sendAccessibilityAction (element, actionName) {
  await sendEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
}

describe('with one record', () => {
  let app

  beforeEach(async () => {
    app = await renderApp({ recordDocuments: [buildRecordDocument({ minutesPerPlay: 40 })] })
  })

  test('a list row logs a play', async () => {
    await pressControls('Show as list', 'Log play of Low Tide')

    expect(getStoredValues(app.storage, 'record:')).toMatchObject([{ plays: [{ minutes: 40 }] }])
  })

  test.each(LOGGING_ACTIONS)('a long press offers %s', async (label, expectedHistory) => {
    await sendEvent(getControl('Low Tide'), 'longPress')
    await pressControls(label)

    expect(getStoredValues(app.storage, 'record:')).toMatchObject([expectedHistory])
  })

  test.each(LOGGING_ACTIONS)('a screen reader is offered %s', async (label, expectedHistory) => {
    const tile = getControl('Low Tide')
    const { name } = tile.props.accessibilityActions.find((action) => action.label === label)

    await sendAccessibilityAction(tile, name)

    expect(getStoredValues(app.storage, 'record:')).toMatchObject([expectedHistory])
  })

  test('saving an edit that began with a long press leads to Record detail', async () => {
    await sendEvent(getControl('Low Tide'), 'longPress')
    await pressControls('Edit')
    await saveForm({ Title: 'High Tide' })

    expect(getHeading('High Tide')).toBeOnTheScreen()
  })

  test('the list has no A-Z index', async () => {
    await pressControls('Show as list')

    expect(screen.queryByLabelText('Jump to letter')).not.toBeOnTheScreen()
  })
})

describe('the A-Z index of a long list', () => {
  // FlashList's Jest set-up measures every row as this high.
  const ROW_HEIGHT = 100

  beforeEach(async () => {
    const recordDocuments = ['Air', 'Blur', 'Moby', 'Wire'].flatMap((artist) =>
      buildList(10, () => buildRecordDocument({ artist }))
    )
    await renderApp({ recordDocuments })
    await pressControls('Show as list')
  })

  function getScrolledRowCount () {
    const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall
    return y / ROW_HEIGHT
  }

  test('scrolls to the touched letter', async () => {
    const letterIndex = screen.getByLabelText('Jump to letter')
    await sendEvent(letterIndex, 'layout', { nativeEvent: { layout: { height: 540 } } })

    // Each of the 27 letters is 20 points high, and M is the 13th.
    await sendEvent(letterIndex, 'responderGrant', { nativeEvent: { locationY: 250 } })

    expect(getScrolledRowCount()).toBe(20)
  })

  test('scrolls to the next letter for a screen reader', async () => {
    await sendAccessibilityAction(screen.getByLabelText('Jump to letter'), 'increment')

    expect(getScrolledRowCount()).toBe(10)
  })

  test('is absent when the sort is not alphabetical', async () => {
    await pressControls(/^Sort by/, 'Year')

    expect(screen.queryByLabelText('Jump to letter')).not.toBeOnTheScreen()
  })
})

describe('Pick a record', () => {
  beforeEach(() => renderApp({ recordDocuments: buildShelf(2) }))

  test('logs a play of a record from the current results', async () => {
    await fillFields({ 'Search your shelf': '02' })
    await pressControls('Pick a record', 'Log play')

    expect(screen.getByText('40 min · Album 02')).toBeOnTheScreen()
  })

  test('suggests a different record on Another', async () => {
    await pressControls('Pick a record')
    const firstTitle = getHeading(/^Album/).props['aria-label']
    await pressControls('Another')
    const secondTitle = getHeading(/^Album/).props['aria-label']

    expect([firstTitle, secondTitle].sort()).toEqual(['Album 01', 'Album 02'])
  })

  test('says when there are no results to pick from', async () => {
    await fillFields({ 'Search your shelf': 'zappa' })
    await pressControls('Pick a record')

    expect(screen.getByText(/nothing to pick from/)).toBeOnTheScreen()
  })
})

test('a shelf of 5,000 records mounts fewer than 60 tiles', async () => {
  await renderApp({ recordDocuments: buildShelf(5000), subscriptionStatus: 'subscribed' })

  expect(screen.getByText('5,000 records')).toBeOnTheScreen()
  expect(getShelfTitles().length).toBeLessThan(60)
})
