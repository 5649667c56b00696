// Times taps and keystrokes in a production build of the preview: see docs/performance.md.
// Usage: npm run benchmark:screens -- [--records COUNT] [--throttle RATE]

import { parseArgs } from 'node:util'

import { INTERACTIONS, RESET_CONTROL_NAMES } from './benchmark/interactions.js'
import { createSampleSet } from './benchmark/samples.js'
import { locateControl, runWithPreview } from './preview-driver.js'

const LAUNCH_COUNT = 3
const SETTLE_DELAY_MS = 1200

/** Runs in the page. Records the time from an input to the first paint and to the last content. */
function installTimers () {
  const timing = {}
  window.inputTiming = timing

  function recordAfterPaint (name) {
    const channel = new MessageChannel()
    channel.port1.onmessage = () => { timing[name] = performance.now() - timing.inputTime }
    window.requestAnimationFrame(() => channel.port2.postMessage(null))
  }

  for (const eventName of ['pointerup', 'keydown']) {
    window.addEventListener(eventName, ({ timeStamp }) => {
      Object.assign(timing, { inputTime: timeStamp, contentMs: 0 })
      recordAfterPaint('paintMs')
    }, { capture: true })
  }
  new window.MutationObserver((mutations) => {
    const addsContent = ({ type, addedNodes }) => type === 'characterData' || addedNodes.length > 0
    if (mutations.some(addsContent)) recordAfterPaint('contentMs')
  }).observe(document.body, { childList: true, characterData: true, subtree: true })
}

async function measureRound ({ page, sampleSet, roundName }) {
  for (const [name, prepareInput] of INTERACTIONS) {
    const sendInput = await prepareInput(page)
    await page.waitForTimeout(SETTLE_DELAY_MS / 4)
    await sendInput()
    await page.waitForTimeout(SETTLE_DELAY_MS)
    const { paintMs, contentMs } = await page.evaluate(() => window.inputTiming)
    sampleSet.addSample(`${name}.${roundName}PaintMs`, paintMs)
    sampleSet.addSample(`${name}.${roundName}CompleteMs`, Math.max(paintMs, contentMs))
  }
  for (const controlName of RESET_CONTROL_NAMES) await locateControl(page, controlName).click()
}

async function measureLaunch ({ browser, url, throttlingRate, sampleSet }) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } })
  // The first load writes the sample data. The second reads it, as a normal launch does.
  for (let loadIndex = 0; loadIndex < 2; loadIndex += 1) {
    await page.goto(url)
    await page.getByTestId('record-tile').first().waitFor()
  }
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setCPUThrottlingRate', { rate: throttlingRate })
  await page.waitForTimeout(SETTLE_DELAY_MS)
  await page.evaluate(installTimers)
  for (const roundName of ['first', 'repeat']) await measureRound({ page, sampleSet, roundName })
  await page.close()
}

const { values: options } = parseArgs({
  options: {
    records: { type: 'string', default: '5000' },
    throttle: { type: 'string', default: '4' }
  }
})
const sampleSet = createSampleSet()

await runWithPreview(async ({ browser, baseUrl }) => {
  const url = `${baseUrl}?recordCount=${options.records}&subscriptionStatus=subscribed`
  for (let launchIndex = 0; launchIndex < LAUNCH_COUNT; launchIndex += 1) {
    await measureLaunch({ browser, url, throttlingRate: Number(options.throttle), sampleSet })
  }
})

const table = {}
for (const { name, medianValue } of sampleSet.summarizeSamples()) {
  const [rowName, columnName] = name.split('.')
  table[rowName] = { ...table[rowName], [columnName]: Math.round(medianValue) }
}
console.table(table)
