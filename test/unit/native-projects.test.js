import { existsSync, readdirSync, readFileSync } from 'node:fs'

import { APP_VERSION } from '#src/config.js'

import cliConfig from '../../react-native.config.cjs'

const ANDROID_BUILD = 'android/app/build.gradle'
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const ANDROID_RESOURCES = 'android/app/src/main/res'
const IOS_PROJECT = 'ios/Sidecount.xcodeproj/project.pbxproj'
const IOS_ICONS = 'ios/Sidecount/Images.xcassets/AppIcon.appiconset'

const REMOVED_NAME_PATTERN = /android:name="(\S+)"\s+tools:node="remove"/g
const PNG_COLOR_TYPE_OFFSET = 25
const PNG_COLOR_TYPE_RGB = 2

/** Returns the distinct values of the first capture group of `pattern` in the file at `path`. */
function findValues (path, pattern) {
  const matches = readFileSync(path, 'utf8').matchAll(pattern)
  return [...new Set(Array.from(matches, (match) => match[1]))]
}

test.each([
  ['package.json', /"version": "(.+)"/g],
  [ANDROID_BUILD, /versionName "(.+)"/g],
  [IOS_PROJECT, /MARKETING_VERSION = (.+);/g]
])('%s has the version of src/config.js', (path, pattern) => {
  expect(findValues(path, pattern)).toEqual([APP_VERSION])
})

test.each([
  [ANDROID_BUILD, /applicationId "(.+)"/g],
  [IOS_PROJECT, /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g]
])('%s has the application id', (path, pattern) => {
  expect(findValues(path, pattern)).toEqual(['app.sidecount'])
})

describe('Android', () => {
  test('has only the permissions that the app uses, including those of its libraries', () => {
    const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'))
    const libraryManifests = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
    const declaredNames = [ANDROID_MANIFEST, ...libraryManifests]
      .flatMap((path) => findValues(path, /<uses-permission\s+android:name="(.+?)"/g))
    const removedNames = findValues(ANDROID_MANIFEST, REMOVED_NAME_PATTERN)

    expect(new Set(declaredNames.filter((name) => !removedNames.includes(name)))).toEqual(new Set([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING'
    ]))
  })

  test.each([
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
    'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'
  ])('removes the metrics component %s', (className) => {
    const removedNames = findValues(ANDROID_MANIFEST, REMOVED_NAME_PATTERN)
    expect(removedNames).toContain(`com.google.android.datatransport.runtime.${className}`)
  })

  test.each([
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:fullBackupContent="@xml/backup_rules"'
  ])('applies the backup rules %s', (attribute) => {
    expect(readFileSync(ANDROID_MANIFEST, 'utf8')).toContain(attribute)
  })

  test.each([
    ['xml/data_extraction_rules.xml', /<cloud-backup>.*<exclude domain="file" path="\.".*<\/cloud-backup>/s],
    ['xml-v28/backup_rules.xml', /<include domain="file" path="\." requireFlags="deviceToDeviceTransfer"/],
    ['xml/backup_rules.xml', /<exclude domain="file" path="\."/]
  ])('%s keeps the database out of cloud backups', (fileName, pattern) => {
    expect(readFileSync(`${ANDROID_RESOURCES}/${fileName}`, 'utf8')).toMatch(pattern)
  })

  test('never signs a release with the debug key', () => {
    expect(readFileSync(ANDROID_BUILD, 'utf8')).not.toContain('signingConfigs.debug')
  })
})

describe('iOS', () => {
  test('excludes the database from backups', () => {
    const source = readFileSync('ios/Sidecount/AppDelegate.swift', 'utf8')
    expect(source).toContain('isExcludedFromBackup = true')
  })

  test('does not link ML Kit', () => {
    const { platforms } = cliConfig.dependencies['react-native-vision-camera-barcode-scanner']
    expect(platforms).toEqual({ ios: null })
  })

  test('compiles every source file', () => {
    const sourceNames = readdirSync('ios/Sidecount').filter((name) => /\.(m|swift)$/.test(name))
    expect(findValues(IOS_PROJECT, /(\S+) in Sources \*\/,/g).sort()).toEqual(sourceNames.sort())
  })

  test('registers every font', () => {
    const fontNames = readdirSync('assets/fonts').filter((name) => name.endsWith('.otf'))
    expect(findValues('ios/Sidecount/Info.plist', /fonts\/(.+\.otf)/g)).toEqual(fontNames.sort())
  })

  test.each(['icon.png', 'icon-dark.png', 'icon-tinted.png'])('%s has no alpha', (fileName) => {
    const bytes = readFileSync(`${IOS_ICONS}/${fileName}`)
    expect(bytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB)
  })
})
