import { expect } from '@playwright/test'

import { pressControls } from '#cli/preview-steps.js'
import { test } from './fixtures.js'

async function dragDown ({ page, locator }) {
  await locator.hover()
  const { x, y, width } = await locator.boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + width / 2, Math.min(y + 150, 840), { steps: 10 })
  await page.mouse.up()
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?recordCount=3')
})

test('a downward drag closes a sheet', async ({ page, runSteps }) => {
  await runSteps(pressControls('Add'))

  await dragDown({ page, locator: page.getByRole('heading', { name: 'Add a record' }) })

  await expect(page.getByRole('dialog')).toBeHidden()
})

test('a downward drag dismisses a toast before its timeout', async ({ page, runSteps }) => {
  await runSteps(pressControls(/^Kind of Blue/, 'Log play'))

  await dragDown({ page, locator: page.getByText('Play logged', { exact: true }) })

  await expect(page.getByTestId('toast')).toBeHidden({ timeout: 3000 })
})
