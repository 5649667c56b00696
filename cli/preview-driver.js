// Drives a production build of the preview in Chromium, for screenshots and timings.

import { chromium } from '@playwright/test'
import { build, preview } from 'vite'

import { findChromiumPath } from './chromium.js'

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'link', 'switch']

/** Builds and serves the preview, and calls `task({ browser, baseUrl })`. */
export async function runWithPreview (task) {
  await build({ logLevel: 'error' })
  const server = await preview({ logLevel: 'error' })
  const browser = await chromium.launch({ executablePath: findChromiumPath() })
  try {
    return await task({ browser, baseUrl: server.resolvedUrls.local[0] })
  } finally {
    await browser.close()
    await server.close()
  }
}

/** Returns the topmost control whose accessible name equals or matches `name`. */
export function locateControl (page, name) {
  return CONTROL_ROLES
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .first()
}

/** Answers the Import page's file chooser with `{ name, content }`. */
export async function chooseImportFile (page, { name, content }) {
  const fileChooser = page.waitForEvent('filechooser')
  await locateControl(page, 'Choose a file').click()
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) })
}
