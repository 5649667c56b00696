import { expect } from '@playwright/test'
import { readFile } from 'node:fs/promises'

import { chooseFile, fillFields, pressControls, waitForText } from '#cli/preview-steps.js'
import { test } from './fixtures.js'

test('a record, a stylus and a play are still there after a reload', async ({ page, runSteps }) => {
  await page.goto('/')
  await runSteps(
    pressControls('Care', 'Add a stylus'),
    fillFields({ Name: 'Elliptical', 'Rated hours': '500' }),
    pressControls('Save', 'Shelf', 'Add by hand'),
    fillFields({ Title: 'Blue Train', Artist: 'John Coltrane', 'Minutes per play': '42' }),
    pressControls('Save', 'Log play', 'Back')
  )

  await page.reload()
  await runSteps(waitForText('Blue Train'), pressControls('Care'))

  await expect(page.getByLabel('0.7 h used of 500')).toBeVisible()
})

test('a scanned record is saved in four taps', async ({ page, runSteps }) => {
  await page.goto('/')

  await runSteps(pressControls('Add', 'Scan barcode'))
  // The stand-in's button replaces pointing the camera at a barcode.
  await runSteps(pressControls('Read Dummy'))
  await runSteps(pressControls(/1994/, 'Save'))

  await expect(page.getByRole('heading', { name: 'Dummy' })).toBeVisible()
})

test('an exported backup restores a removed record', async ({ page, runSteps }) => {
  await page.goto('/?recordCount=1')
  const download = page.waitForEvent('download')
  await runSteps(pressControls('Settings', /^Export JSON/))
  const content = await readFile(await (await download).path())
  await runSteps(pressControls('Shelf', /^Kind of Blue/, 'Remove'))

  await runSteps(
    pressControls('Import a collection'),
    chooseFile({ name: 'backup.json', content }),
    pressControls('Restore backup', 'Go to your shelf')
  )

  await expect(page.getByRole('button', { name: 'Kind of Blue' })).toBeVisible()
})

test('the wide preview loads the sample collection into its phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 })
  await page.goto('/')

  await page.getByRole('button', { name: 'Load sample collection' }).click()

  await expect(page.frameLocator('iframe').getByText('18 of 25')).toBeVisible()
})
