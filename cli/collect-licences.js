// Writes the Licences page's data: the fonts, and every package in the release bundles.
// Run `npm run bundle` first.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { readModulePaths } from './source-map.js'

const OUTPUT_PATH = 'src/content/licences.json'
const SOURCE_MAP_PATHS = ['build/ios/index.bundle.map', 'build/android/index.bundle.map']
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/
const FONT_NAMES = ['Commit Mono', 'Departure Mono']

/** Joins hard-wrapped lines, so that paragraphs wrap to the phone's width. */
function readParagraphs (filePath) {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/[-=]{4,}/g, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n')
}

function readFontLicence (fontName) {
  const text = readParagraphs(`assets/fonts/${fontName.replace(' ', '')}-OFL.txt`)
  return { id: fontName, licenceName: 'OFL-1.1', text }
}

function readPackageLicence (directory) {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'))
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry))
  const text = fileName === undefined
    ? `Published under the ${license} licence.`
    : readParagraphs(path.join(directory, fileName))
  return { id: name, licenceName: license, text }
}

const packageDirectories = SOURCE_MAP_PATHS
  .flatMap(readModulePaths)
  .flatMap((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath) ?? [])
const packageLicences = [...new Set(packageDirectories)].sort().map(readPackageLicence)
const uniqueLicences = new Map(packageLicences.map((licence) => [licence.id, licence]))
const licences = [...FONT_NAMES.map(readFontLicence), ...uniqueLicences.values()]

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`)
console.log(`Wrote ${licences.length} licences to ${OUTPUT_PATH}`)
