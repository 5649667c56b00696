import { expect } from '@playwright/test'

import { pressControls } from '#cli/preview-steps.js'
import { test } from './fixtures.js'

test.beforeEach(async ({ page }) => {
  await page.goto('/?recordCount=5000&subscriptionStatus=subscribed')
})

test('the Shelf mounts fewer than 60 of 5,000 tiles', async ({ page }) => {
  const tiles = page.getByTestId('record-tile')

  await expect(tiles.nth(7)).toBeVisible()

  expect(await tiles.count()).toBeLessThan(60)
})

test('the middle of the A-Z index scrolls to N', async ({ page, runSteps }) => {
  await runSteps(pressControls('Show as list'))

  await page.getByRole('slider', { name: 'Jump to letter' }).click()

  await expect(page.getByText(/^(The )?Notebook Band/).first()).toBeVisible()
})

test('the play history loads older plays at its end', async ({ page, runSteps }) => {
  await runSteps(pressControls('Care', /^Play history/))
  const list = page.getByTestId('play-history')
  const scrollToEnd = (element) => {
    element.scrollTop = element.scrollHeight
    return element.scrollHeight
  }
  await expect(list.getByRole('button').nth(5)).toBeVisible()

  const firstPageHeight = await list.evaluate(scrollToEnd)

  await expect.poll(() => list.evaluate(scrollToEnd)).toBeGreaterThan(2 * firstPageHeight)
})
