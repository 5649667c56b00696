// Times taps and keystrokes in a production build of the preview, with 4x CPU throttling.
// Usage: npm run benchmark:screens [-- --record-count N]. The method is in docs/performance.md.

import { parseArgs } from 'node:util'

import { createSampleSet } from './benchmark/samples.js'
import { locateControl, runWithPreview } from './preview-driver.js'

const LAUNCH_COUNT = 5
const CPU_THROTTLING_RATE = 4
const SETTLE_DELAY_MS = 1200

const createTap = (controlName) => async (page) => {
  await locateControl(page, controlName).hover()
  return async () => {
    await page.mouse.down()
    await page.mouse.up()
  }
}

const createKeystroke = (key) => async (page) => {
  await page.getByRole('searchbox').focus()
  return () => page.keyboard.press(key)
}

/** Each entry is `[name, prepareInput]`. `prepareInput(page)` resolves to the input to time. */
const INTERACTIONS = [
  ['firstKeystroke', createKeystroke('b')],
  ['nextKeystroke', createKeystroke('l')],
  ['nextKeystroke', createKeystroke('u')],
  ['clearSearch', createTap('Clear search')],
  ['openRecord', createTap(/^Journey in/)],
  ['logPlay', createTap('Log play')],
  ['logClean', createTap('Log clean')],
  ['undoClean', createTap('Undo')],
  ['openForm', createTap('Edit')],
  ['saveRecord', createTap('Save')],
  ['removeRecord', createTap('Remove')],
  ['undoRemoval', createTap('Undo')],
  ['switchView', createTap('Show as list')],
  ['logPlayFromRow', createTap(/^Log play of/)],
  ['openSortSheet', createTap(/^Sort by/)],
  ['sortRecords', createTap('Title')],
  ['openFilterSheet', createTap('Filter')],
  ['toggleFilter', createTap('1970s')],
  ['closeSheet', createTap(/^Show \d/)],
  ['pickRecord', createTap('Pick a record')],
  ['logPickedPlay', createTap('Log play')],
  ['openCare', createTap('Care')],
  ['openStats', createTap('Stats')],
  ['goBack', createTap('Back')],
  ['openHistory', createTap(/^Play history/)]
]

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

async function measureLaunch ({ browser, url, paintSamples, contentSamples }) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } })
  // The first load writes the sample data. The second reads it, as a normal launch does.
  for (let loadIndex = 0; loadIndex < 2; loadIndex += 1) {
    await page.goto(url)
    await page.getByTestId('record-tile').first().waitFor()
  }
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE })
  await page.waitForTimeout(SETTLE_DELAY_MS)
  await page.evaluate(installTimers)
  for (const [name, prepareInput] of INTERACTIONS) {
    const sendInput = await prepareInput(page)
    await page.waitForTimeout(SETTLE_DELAY_MS / 4)
    await sendInput()
    await page.waitForTimeout(SETTLE_DELAY_MS)
    const { paintMs, contentMs } = await page.evaluate(() => window.inputTiming)
    paintSamples.addSample(name, paintMs)
    contentSamples.addSample(name, Math.max(paintMs, contentMs))
  }
  await page.close()
}

const { values: options } = parseArgs({
  options: { 'record-count': { type: 'string', default: '5000' } }
})
const paintSamples = createSampleSet()
const contentSamples = createSampleSet()

await runWithPreview(async ({ browser, baseUrl }) => {
  const url = `${baseUrl}?recordCount=${options['record-count']}&subscriptionStatus=subscribed`
  for (let launchIndex = 0; launchIndex < LAUNCH_COUNT; launchIndex += 1) {
    await measureLaunch({ browser, url, paintSamples, contentSamples })
  }
})

const contentSummaries = contentSamples.summarizeSamples()
console.table(paintSamples.summarizeSamples().map(({ name, medianValue }, index) => ({
  name,
  firstPaintMs: Math.round(medianValue),
  completeMs: Math.round(contentSummaries[index].medianValue)
})))
