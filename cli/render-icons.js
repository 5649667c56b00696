// Renders the app icons and launch images of both native projects from assets/icon/.
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { chromium } from '@playwright/test'

import { findChromiumPath } from './chromium.js'

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname)
const IOS_ASSETS = 'ios/Sidecount/Images.xcassets'
const ANDROID_RESOURCES = 'android/app/src/main/res'
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }

// `markWidthRatio` is the mark's share of the image width. No `background` means transparent.
const ICON = { source: 'mark.svg', markWidthRatio: 0.8, background: '#eee2d5' }
const DARK_ICON = { ...ICON, background: '#3d362d' }
const TINTED_ICON = { ...ICON, source: 'mark-monochrome.svg', background: '#000000' }
const IOS_LAUNCH_MARK = { source: 'mark.svg', markWidthRatio: 1 }
// Android can mask a layer to a circle of 66/108 of its width. The tile's corners fit inside it.
const ANDROID_LAYER = { source: 'mark.svg', markWidthRatio: 0.49 }
const ANDROID_MONOCHROME_LAYER = { ...ANDROID_LAYER, source: 'mark-monochrome.svg' }

function listLauncherImages ([density, scale]) {
  const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`
  return [
    { ...ICON, size: 48 * scale, outputPath: `${prefix}.png` },
    { ...ANDROID_LAYER, size: 108 * scale, outputPath: `${prefix}_foreground.png` },
    { ...ANDROID_MONOCHROME_LAYER, size: 108 * scale, outputPath: `${prefix}_monochrome.png` }
  ]
}

const IMAGES = [
  { ...ICON, size: 1024, outputPath: `${IOS_ASSETS}/AppIcon.appiconset/icon.png` },
  { ...DARK_ICON, size: 1024, outputPath: `${IOS_ASSETS}/AppIcon.appiconset/icon-dark.png` },
  { ...TINTED_ICON, size: 1024, outputPath: `${IOS_ASSETS}/AppIcon.appiconset/icon-tinted.png` },
  ...[2, 3].map((scale) => ({
    ...IOS_LAUNCH_MARK,
    size: 144 * scale,
    outputPath: `${IOS_ASSETS}/LaunchMark.imageset/launch-mark@${scale}x.png`
  })),
  ...Object.entries(ANDROID_DENSITY_SCALES).flatMap(listLauncherImages),
  {
    ...ANDROID_LAYER,
    size: 288 * ANDROID_DENSITY_SCALES.xxxhdpi,
    outputPath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`
  },
  { ...ICON, size: 512, outputPath: 'android/play-store-icon.png' }
]

async function renderImage (page, { source, markWidthRatio, background, size, outputPath }) {
  const svg = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/icon', source), 'utf8')
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`
    <style>
      html { background: ${background ?? 'transparent'} }
      body { display: grid; place-items: center; height: 100vh; margin: 0 }
      svg { width: ${size * markWidthRatio}px }
    </style>
    ${svg}
  `)
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, outputPath),
    omitBackground: background === undefined
  })
}

const browser = await chromium.launch({ executablePath: findChromiumPath() })
const page = await browser.newPage()
for (const image of IMAGES) {
  await renderImage(page, image)
}
await browser.close()
console.log(`Rendered ${IMAGES.length} images`)
