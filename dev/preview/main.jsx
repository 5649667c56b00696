// The browser preview's entry point: the real app, with stand-ins for the phone's services.

import { createRoot } from 'react-dom/client'

import { App } from '#src/app.jsx'
import { FONT_FAMILIES } from '#src/styles/typography.js'
import { simulateBackButton } from './back-button.js'
import { simulateFontScale } from './font-scale.js'
import { readParameters } from './parameters.js'
import { createPreviewServices, seedEmptyStorage } from './services.js'
import { Workbench } from './workbench.jsx'

const MIN_WORKBENCH_WIDTH = 900

const parameters = readParameters()
const root = createRoot(document.getElementById('root'))

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench parameters={parameters} />)
} else {
  simulateBackButton()
  simulateFontScale(Number(parameters.fontScale))
  await Promise.all(Object.values(FONT_FAMILIES).map((name) => document.fonts.load(`1em ${name}`)))
  await seedEmptyStorage(parameters)
  root.render(<App services={createPreviewServices(parameters)} />)
}
