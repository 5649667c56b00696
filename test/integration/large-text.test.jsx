import { screen } from '@testing-library/react-native'

import { fillFields, pressControls } from '#test/support/app/actions.js'
import { buildShelf } from '#test/support/app/collections.js'
import { renderApp } from '#test/support/app/render-app.jsx'

// At this scale, several pages move or stack their controls.
beforeEach(() => renderApp({ recordDocuments: buildShelf(2), fontScale: 3.1 }))

test('the search field stays mounted when nothing matches', async () => {
  const searchField = screen.getByLabelText('Search your shelf')

  await fillFields({ 'Search your shelf': 'zappa' })

  expect(searchField).toBeOnTheScreen()
})

test('the paywall can still make a purchase', async () => {
  await pressControls('Settings', 'Free plan', 'Start 7-day free trial')

  expect(screen.getByText('Sidecount Pro is active')).toBeOnTheScreen()
})

test('no text on Stats has a line limit', async () => {
  await pressControls('Album 01', 'Log play', 'Back')
  await pressControls('Care', 'Stats', 'Upgrade to Pro', 'Start 7-day free trial')

  const lineLimits = screen.getAllByText(/./).map(({ props }) => props.numberOfLines)
  expect(new Set(lineLimits)).toEqual(new Set([undefined]))
})

test('the paywall reports an empty restore in a toast', async () => {
  await pressControls('Settings', 'Free plan', 'Restore')

  expect(screen.getByTestId('toast')).toHaveTextContent(/Nothing to restore/)
})
