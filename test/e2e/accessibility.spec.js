import { expect } from '@playwright/test'

import { pressControls, waitForText } from '#cli/preview-steps.js'
import { test } from './fixtures.js'

const CONTROL_SELECTOR =
  ':is(button, input, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link])' +
  ':not([aria-hidden=true] *)'

const SCREENS = [
  { controlNames: ['Show as list'], text: 'Alice Coltrane · 1971' },
  { controlNames: ['Filter'], text: 'Never played' },
  { controlNames: [/^Journey/], text: 'History' },
  { controlNames: [/^Journey/, 'Edit'], text: 'Sleeve grade' },
  { controlNames: ['Wantlist'], text: 'Spirit of Eden' },
  { controlNames: ['Care'], text: 'Care schedule' },
  { controlNames: ['Settings'], text: 'Your data' },
  { controlNames: ['Settings', /^Styluses/, /^Ortofon/], text: 'Install date' },
  { controlNames: ['Settings', /^Free plan/], text: 'Yearly' }
]

/** Runs in the page. Returns the text that is truncated or extends beyond its parent. */
function findOverflowingText (elements) {
  return elements
    .filter((element) => {
      const { right } = element.getBoundingClientRect()
      const parentRight = element.parentElement.getBoundingClientRect().right
      const isTruncated = element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 4
      return isTruncated || right > Math.min(parentRight, window.innerWidth) + 1
    })
    .map((element) => element.textContent)
}

/** Runs in the page. */
function findSmallControls (elements) {
  return elements
    .filter((element) => element.offsetWidth < 44 || element.offsetHeight < 44)
    .map((element) => element.ariaLabel ?? element.textContent)
}

test('no Stats label is cut off at text scale 3.1, 320 wide', async ({ page, runSteps }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await page.goto('/?recordCount=1500&subscriptionStatus=subscribed&fontScale=3.1')

  await runSteps(pressControls('Care', 'Stats'), waitForText('Sleeve grades'))

  const labels = page.getByTestId('stats').locator('[dir=auto]')
  expect(await labels.count()).toBeGreaterThan(50)
  expect(await labels.evaluateAll(findOverflowingText)).toEqual([])
})

for (const { controlNames, text } of SCREENS) {
  test(`every control beside "${text}" is at least 44 by 44`, async ({ page, runSteps }) => {
    await page.goto('/?recordCount=18&wantItemCount=4')

    await runSteps(pressControls(...controlNames), waitForText(text))

    expect(await page.locator(CONTROL_SELECTOR).evaluateAll(findSmallControls)).toEqual([])
  })
}

test('with Reduce Motion, a toast has no moving countdown', async ({ page, runSteps }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await page.goto('/?recordCount=1')

  await runSteps(pressControls(/^Kind of Blue/, 'Log play'), waitForText('Play logged'))

  expect(await page.getByTestId('toast-countdown').count()).toBe(0)
})
