import { screen } from '@testing-library/react-native'

import { pressControls, saveForm } from '#test/support/app/actions.js'
import { advanceTime, setAppState } from '#test/support/app/device.js'
import { getHeading } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument } from '#test/support/builders.js'

describe('with plays on three days', () => {
  beforeEach(async () => {
    const recordDocuments = [
      buildRecordDocument({
        title: 'Low Tide',
        plays: [
          { playedAt: '2026-06-01T19:00:00.000Z', minutes: 20 },
          // 00:30 on 15 June in London.
          { playedAt: '2026-06-14T23:30:00.000Z', minutes: 40 }
        ]
      }),
      buildRecordDocument({
        title: 'Pulse',
        plays: [
          { playedAt: '2026-06-14T19:00:00.000Z', minutes: 25 },
          { playedAt: '2026-06-15T09:00:00.000Z', minutes: 50 }
        ]
      })
    ]
    await renderApp({ recordDocuments })
    await pressControls('Care', 'Play history')
  })

  test('groups the plays of every record by local day, latest first', () => {
    const [today, yesterday, earlierDay] = screen.getAllByRole('heading', { name: /\d play/ })

    expect(today).toHaveTextContent(/^Today.*2 plays · 1\.5 h$/)
    expect(yesterday).toHaveTextContent(/^Yesterday.*1 play · 25 min$/)
    expect(earlierDay).toHaveTextContent(/^1 Jun 2026.*1 play · 20 min$/)
  })

  test("shows an edit in its day's total", async () => {
    await pressControls('25 min')
    await saveForm({ Minutes: '35' })

    expect(getHeading('Yesterday')).toHaveTextContent(/1 play · 35 min/)
  })

  test("shows a deletion in its day's total", async () => {
    await pressControls('50 min', 'Delete play')

    expect(getHeading('Today')).toHaveTextContent(/1 play · 40 min/)
  })

  test('renames the days when the app returns to the foreground on the next day', async () => {
    await setAppState('background')
    jest.setSystemTime(new Date('2026-06-16T08:00'))
    await setAppState('active')

    expect(getHeading('Yesterday')).toHaveTextContent(/2 plays/)
  })
})

test('today becomes yesterday at midnight while the app is open', async () => {
  const plays = [{ playedAt: '2026-06-15T09:00:00.000Z' }]
  const { restartApp } = await renderApp({ recordDocuments: [buildRecordDocument({ plays })] })
  jest.setSystemTime(new Date('2026-06-15T23:59:59'))
  await restartApp()
  await pressControls('Care', 'Play history')

  await advanceTime(1000)

  expect(getHeading('Yesterday')).toBeOnTheScreen()
})

test('an empty history leads to the Shelf', async () => {
  await renderApp()

  await pressControls('Care', 'Play history', 'Go to your shelf')

  expect(screen.getByText('Your shelf is empty')).toBeOnTheScreen()
})
