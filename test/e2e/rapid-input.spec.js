import { expect } from '@playwright/test'

import { pressControls } from '#cli/preview-steps.js'
import { test } from './fixtures.js'

const APPLY_AND_CLEAR_FILTER = ['Filter', '1970s', /^Show \d/, /^Filter/, 'Clear', /^Show \d/]

test('the Shelf survives a tap while its list is growing', async ({ page, runSteps }) => {
  await page.goto('/?recordCount=25')
  await runSteps(pressControls('Show as list'))
  // A slow CPU makes the tap after Clear arrive during the list's render.
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 })

  await runSteps(pressControls(...APPLY_AND_CLEAR_FILTER, ...APPLY_AND_CLEAR_FILTER))

  await expect(page.getByText('The Beatles · 1969')).toBeVisible()
})
