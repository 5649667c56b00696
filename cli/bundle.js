// Builds the iOS and Android release bundles into build/ and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process'
import { mkdirSync, rmSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import { readModulePaths } from './source-map.js'

const PLATFORMS = ['ios', 'android']
const PROJECT_DIRECTORY = path.dirname(import.meta.dirname)
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', path.sep)
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' }

const require = createRequire(import.meta.url)

function runCommand (command, commandArguments) {
  execFileSync(command, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' })
}

function createBundle ({ platform, bundlePath, sourceMapPath }) {
  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // The native builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`
  ])
}

function assertNoDevModules (sourceMapPath) {
  const devModules = readModulePaths(sourceMapPath)
    .filter((modulePath) => modulePath.startsWith(DEV_DIRECTORY))
  if (devModules.length > 0) {
    throw new Error(`The release bundle contains modules from dev/:\n${devModules.join('\n')}`)
  }
}

function compileBytecode ({ bundlePath, bytecodePath }) {
  const hermescDirectory = HERMESC_DIRECTORIES[process.platform]
  const hermescPath = require.resolve(`hermes-compiler/hermesc/${hermescDirectory}/hermesc`)
  // -w hides a warning for each global that React Native defines at run time.
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath])
}

function buildPlatform (platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform)
  const bundlePath = path.join(outputDirectory, 'index.bundle')
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${bundlePath}.hbc`

  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })
  createBundle({ platform, bundlePath, sourceMapPath })
  assertNoDevModules(sourceMapPath)
  compileBytecode({ bundlePath, bytecodePath })

  const megabytes = statSync(bytecodePath).size / 1e6
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${megabytes.toFixed(1)} MB`)
}

PLATFORMS.forEach(buildPlatform)
