// Each function returns a step: an async function of a Playwright page.

import { chooseImportFile, locateControl } from '#cli/preview-driver.js'

const LONG_PRESS_MS = 700

export const pressControls = (...names) => async (page) => {
  for (const name of names) await locateControl(page, name).click()
}

export const longPressControl = (name) => (page) =>
  locateControl(page, name).click({ delay: LONG_PRESS_MS })

export const fillFields = (valuesByLabel) => async (page) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).last().fill(value)
  }
}

export const waitForText = (text) => (page) => page.getByText(text).first().waitFor()

export const chooseFile = (file) => (page) => chooseImportFile(page, file)
