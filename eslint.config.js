import reactHooks from 'eslint-plugin-react-hooks'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

const JEST_GLOBALS = ['afterEach', 'beforeEach', 'describe', 'expect', 'jest', 'test']

// Each layer may import only from itself and the layers after it.
const LAYERS = [
  ['pages'],
  ['components', 'hooks'],
  ['store'],
  ['storage', 'musicbrainz', 'import', 'export'],
  ['domain']
]

const TOOLING_IMPORTS = {
  regex: '^(#(dev|cli|test)/|\\.\\./)',
  message: 'src/ imports only from src/, through #src/ or ./.'
}

const PLATFORM_IMPORTS = {
  regex: '^#src/platform/',
  message: 'Only entry points import platform/. Use the services object.'
}

function restrictImports ({ files, patterns }) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

function restrictLayerImports (directories, layerIndex) {
  const upwardImports = LAYERS.slice(0, layerIndex).flat().map((directory) => ({
    regex: `^#src/${directory}/`,
    message: `${directory}/ is a higher layer than ${directories.join(', ')}.`
  }))
  return restrictImports({
    files: directories.map((directory) => `src/${directory}/**`),
    patterns: [TOOLING_IMPORTS, PLATFORM_IMPORTS, ...upwardImports]
  })
}

export default [
  ...neostandard({
    globals: ['cancelAnimationFrame', 'requestAnimationFrame'],
    ignores: resolveIgnoresFromGitignore()
  }),
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@stylistic/comma-dangle': ['error', 'never'],
      '@stylistic/max-len': ['error', { code: 100, ignoreRegExpLiterals: true }],
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      // Callbacks are named with a verb and a noun, like every other function.
      'react/jsx-handler-names': 'off'
    }
  },
  restrictImports({ files: ['src/**'], patterns: [TOOLING_IMPORTS, PLATFORM_IMPORTS] }),
  restrictImports({ files: ['index.js', 'src/platform/**'], patterns: [TOOLING_IMPORTS] }),
  ...LAYERS.map(restrictLayerImports),
  {
    // Jest and Chromium provide these APIs. Hermes does not.
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'structuredClone', 'window'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Intl', property: 'DisplayNames' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'RelativeTimeFormat' }
      ]
    }
  },
  {
    files: ['test/{unit,integration,support}/**'],
    languageOptions: {
      globals: Object.fromEntries(JEST_GLOBALS.map((name) => [name, 'readonly']))
    }
  }
]
