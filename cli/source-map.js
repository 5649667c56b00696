import { readFileSync } from 'node:fs'

/** Returns the absolute path of every module in the Metro source map at `sourceMapPath`. */
export function readModulePaths (sourceMapPath) {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  return sections.flatMap((section) => section.map.sources)
}
