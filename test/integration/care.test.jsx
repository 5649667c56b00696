import { screen } from '@testing-library/react-native'

import { pressControls } from '#test/support/app/actions.js'
import { buildPlays } from '#test/support/app/collections.js'
import { setAppState } from '#test/support/app/device.js'
import { getControl } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument, buildStylus } from '#test/support/builders.js'

/** Opens Care with a 500 h stylus that has played 2 h since it was installed two days ago. */
async function openCare ({ subscriptionStatus = 'subscribed', ...stylusFields } = {}) {
  const stylus = buildStylus({ installedAt: '2026-06-13', ...stylusFields })
  const plays = [{ stylusId: stylus.id, playedAt: '2026-06-15T08:00:00.000Z', minutes: 120 }]
  await renderApp({
    recordDocuments: [buildRecordDocument({ plays })],
    styluses: [stylus, buildStylus({ name: 'Conical', ratedHours: 300, active: false })],
    subscriptionStatus
  })
  await pressControls('Care')
}

describe('the stylus panel', () => {
  test('shows a free user the hours without the projected date', async () => {
    await openCare({ subscriptionStatus: 'free' })

    expect(screen.getByLabelText('498.0 h remaining')).toBeOnTheScreen()
    expect(screen.queryByText(/around/)).not.toBeOnTheScreen()
  })

  test.each([
    // 498 h at 1 h a day is 71 weeks, and at 2 h a day it is 36 weeks.
    ['2026-06-13', 'around 25 Oct 2027'],
    ['2026-06-15', 'around 22 Feb 2027']
  ])('projects a stylus installed on %s to end %s', async (installedAt, expectedText) => {
    await openCare({ installedAt })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  test('says "Not enough plays yet" on a return after 30 days without a play', async () => {
    await openCare()

    await setAppState('background')
    jest.setSystemTime(new Date('2026-07-16T12:00'))
    await setAppState('active')

    expect(screen.getByText('Not enough plays yet')).toBeOnTheScreen()
  })

  test('is due at 10% of the rated hours, also for a free user', async () => {
    await openCare({ subscriptionStatus: 'free', initialHours: 448 })

    expect(screen.getByLabelText('Stylus due')).toBeOnTheScreen()
  })

  test('is not due above 10% of the rated hours', async () => {
    await openCare({ initialHours: 447.9 })

    expect(screen.queryByLabelText('Stylus due')).not.toBeOnTheScreen()
  })

  test('says "Rated life reached" in amber when no hours remain', async () => {
    await openCare({ initialHours: 499 })

    expect(screen.getByLabelText('0.0 h remaining')).toBeOnTheScreen()
    expect(screen.getByText('Rated life reached')).toHaveStyle({ color: '#ffb829' })
  })

  test('switches the active stylus', async () => {
    await openCare()

    await pressControls(/switch stylus/, 'Conical')

    expect(screen.getByLabelText('0.0 h used of 300')).toBeOnTheScreen()
  })

  test('offers the saved styluses when none is active', async () => {
    await openCare({ active: false })

    await pressControls('Choose a stylus', 'Elliptical')

    expect(screen.getByLabelText('2.0 h used of 500')).toBeOnTheScreen()
  })
})

describe('the cleaning schedule', () => {
  const recordDocuments = [
    buildRecordDocument({ title: 'Low Tide', plays: buildPlays(10) }),
    buildRecordDocument({ title: 'Pulse', plays: buildPlays(14) }),
    buildRecordDocument({ title: 'Second Wind', plays: buildPlays(9) })
  ]

  test('is locked for a free user', async () => {
    await renderApp({ recordDocuments })

    await pressControls('Care')

    expect(getControl('Upgrade to Pro')).toBeOnTheScreen()
    expect(screen.queryByText('Pulse')).not.toBeOnTheScreen()
  })

  test('lists the due records, most overdue first, as an estimate', async () => {
    await renderApp({ recordDocuments, subscriptionStatus: 'trial' })

    await pressControls('Care')

    const buttons = screen.getAllByRole('button', { name: 'Log clean' })
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Log clean of Pulse',
      'Log clean of Low Tide'
    ])
    expect(screen.getByText('Estimate from your logged plays')).toBeOnTheScreen()
  })

  test('says "Nothing is due" once each due record is cleaned', async () => {
    await renderApp({ recordDocuments, subscriptionStatus: 'subscribed' })

    await pressControls('Care', 'Log clean of Pulse', 'Log clean of Low Tide')

    expect(screen.getByText('Nothing is due')).toBeOnTheScreen()
  })
})
