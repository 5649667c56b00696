import { screen } from '@testing-library/react-native'

import { pressControls } from '#test/support/app/actions.js'
import { getControl, getHeading } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument } from '#test/support/builders.js'

const RECORD_DOCUMENTS = [
  buildRecordDocument({
    title: 'Low Tide',
    mediaGrade: 'NM',
    sleeveGrade: 'Generic',
    plays: [{ playedAt: '2026-06-10T19:00:00.000Z' }]
  }),
  buildRecordDocument({
    title: 'Pulse',
    mediaGrade: 'NM',
    plays: [
      { playedAt: '2025-06-01T19:00:00.000Z' },
      { playedAt: '2026-05-01T19:00:00.000Z' },
      { playedAt: '2026-05-20T19:00:00.000Z' }
    ]
  })
]

test('is locked for a free user', async () => {
  await renderApp({ recordDocuments: RECORD_DOCUMENTS })

  await pressControls('Care', 'Stats')

  expect(getControl('Upgrade to Pro')).toBeOnTheScreen()
  expect(screen.queryByText('Most played')).not.toBeOnTheScreen()
})

test('has an empty state for a subscriber with no records', async () => {
  await renderApp({ subscriptionStatus: 'subscribed' })

  await pressControls('Care', 'Stats')

  expect(getHeading('Nothing to count yet')).toBeOnTheScreen()
})

describe('for a subscriber', () => {
  beforeEach(async () => {
    await renderApp({ recordDocuments: RECORD_DOCUMENTS, subscriptionStatus: 'subscribed' })
    await pressControls('Care', 'Stats')
  })

  test('counts the records and the plays in 30 and 365 days', () => {
    expect(screen.getByLabelText('2 Records')).toBeOnTheScreen()
    expect(screen.getByLabelText('2 Plays in 30 days')).toBeOnTheScreen()
    expect(screen.getByLabelText('3 Plays in 365 days')).toBeOnTheScreen()
  })

  test('counts the plays by month', () => {
    expect(screen.getByLabelText('May 2026, 2 plays')).toBeOnTheScreen()
    expect(screen.getByLabelText('June 2026, 1 play')).toBeOnTheScreen()
  })

  test('splits the records by grade', () => {
    expect(screen.getByLabelText('Near Mint, 2 records')).toBeOnTheScreen()
    expect(screen.getByLabelText('Generic, 1 record')).toBeOnTheScreen()
    expect(screen.getByLabelText('Not graded, 1 record')).toBeOnTheScreen()
  })

  test('lists the most played record first', () => {
    const [first, second] = screen.getAllByRole('button', { name: 'Harbour' })

    expect(first).toHaveTextContent(/Pulse.*3 plays/)
    expect(second).toHaveTextContent(/Low Tide.*1 play/)
  })
})
