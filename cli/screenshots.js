// Writes every screen and state of the preview to build/screenshots/<variant>/<scenario>.png.
// Usage: npm run screenshots -- [--variant PATTERN] [--scenario PATTERN]

import { rm } from 'node:fs/promises'
import { availableParallelism } from 'node:os'
import { parseArgs } from 'node:util'

import { runWithPreview } from './preview-driver.js'
import { RECORD_SCENARIOS } from './screenshots/record-scenarios.js'
import { TAB_SCENARIOS } from './screenshots/tab-scenarios.js'

const OUTPUT_DIRECTORY = 'build/screenshots'
const ANIMATION_DELAY_MS = 700
const MAX_CAPTURE_HEIGHT = 4000

const PHONE = { width: 390, height: 844 }
const SMALL_PHONE = { width: 320, height: 568 }
const VARIANTS = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  small: { viewport: SMALL_PHONE },
  tablet: { viewport: { width: 820, height: 1180 } },
  'text-2.0': { viewport: PHONE, fontScale: 2 },
  'text-3.1': { viewport: SMALL_PHONE, fontScale: 3.1, colorScheme: 'dark' }
}

/** Runs in the page. Returns the height hidden by the scrolling of the topmost visible content. */
function measureScrollOverflow () {
  const scrollViews = [...document.querySelectorAll('div:not([aria-hidden=true] *)')]
    .filter((element) => window.getComputedStyle(element).overflowY === 'auto')
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight))
}

async function captureScenario ({ browser, baseUrl, job: { pathPrefix, variant, scenario } }) {
  const { viewport, colorScheme, fontScale = 1 } = variant
  const [query, ...steps] = scenario
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2 })
  await page.goto(`${baseUrl}?${query}&fontScale=${fontScale}`)
  await page.getByRole('heading').first().waitFor()
  for (const step of steps) await step(page)
  await page.waitForTimeout(ANIMATION_DELAY_MS)
  await page.screenshot({ path: `${pathPrefix}.png` })

  const scrollOverflow = await page.evaluate(measureScrollOverflow)
  if (scrollOverflow > 0) {
    const height = Math.min(viewport.height + scrollOverflow, MAX_CAPTURE_HEIGHT)
    await page.setViewportSize({ ...viewport, height })
    await page.waitForTimeout(ANIMATION_DELAY_MS)
    await page.screenshot({ path: `${pathPrefix}.full.png` })
  }
  await page.close()
}

function selectEntries (entriesByName, pattern) {
  return Object.entries(entriesByName).filter(([name]) => new RegExp(pattern).test(name))
}

const { values: patterns } = parseArgs({
  options: { variant: { type: 'string' }, scenario: { type: 'string' } }
})
const scenarios = selectEntries({ ...RECORD_SCENARIOS, ...TAB_SCENARIOS }, patterns.scenario)
const jobs = selectEntries(VARIANTS, patterns.variant).flatMap(([variantName, variant]) =>
  scenarios.map(([scenarioName, scenario]) =>
    ({ pathPrefix: `${OUTPUT_DIRECTORY}/${variantName}/${scenarioName}`, variant, scenario })
  )
)

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true })
await runWithPreview(async ({ browser, baseUrl }) => {
  const jobIterator = jobs.values()

  async function runWorker () {
    for (const job of jobIterator) {
      await captureScenario({ browser, baseUrl, job }).catch((error) => {
        console.error(`${job.pathPrefix} failed: ${error.message}`)
        process.exitCode = 1
      })
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, runWorker))
})
console.log(`Ran ${jobs.length} captures into ${OUTPUT_DIRECTORY}`)
