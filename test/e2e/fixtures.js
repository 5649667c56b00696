import { test as baseTest, expect } from '@playwright/test'

export const test = baseTest.extend({
  /** A console error or an uncaught exception fails the test. */
  async page ({ page }, provide) {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.message))
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()))
    await provide(page)
    expect(errors).toEqual([])
  },

  async runSteps ({ page }, provide) {
    await provide(async (...steps) => {
      for (const step of steps) await step(page)
    })
  }
})
