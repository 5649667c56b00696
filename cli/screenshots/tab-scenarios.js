import { ALBUMS } from '#dev/sample-data/albums.js'
import { createSampleCollection } from '#dev/sample-data/sample-collection.js'
import { DEFAULT_SETTINGS } from '#src/domain/settings-schema.js'
import { createJsonExport } from '#src/export/json-export.js'
import { chooseFile, fillFields, pressControls } from '#cli/preview-steps.js'

const FREE = 'recordCount=18&wantItemCount=4'
const PRO = 'recordCount=28&wantItemCount=4&subscriptionStatus=subscribed'

const ALBUM_LINES = ALBUMS.map(
  ({ artist, title, year }) => `${artist},${title},${year},LP,NM,VG+,5`
)
const CSV_FILE = {
  name: 'records.csv',
  content: [
    'Artist,Title,Year,Format,Media Condition,Sleeve Condition,Rating',
    'Can,Future Days,1973,LP,EX,VG,4',
    'Air,Moon Safari,1998,CD,NM,NM,4',
    'Neu!,,1972,LP,VG,VG,3',
    ...ALBUM_LINES
  ].join('\n')
}
const HEADERLESS_FILE = { name: 'records.csv', content: ALBUM_LINES.join('\n') }
const [BACKUP_FILE] = createJsonExport({
  collection: {
    ...createSampleCollection({ recordCount: 212, wantItemCount: 4 }),
    settings: DEFAULT_SETTINGS
  },
  now: new Date()
})

const openImport = pressControls('Settings', /^Import Discogs/)
const openPaywall = pressControls('Settings', /^Free plan/)
const startTrial = pressControls('Start 7-day free trial')
const openStylus = pressControls('Settings', /^Styluses/, /^Ortofon/)
const setInitialHours = (hours) => [
  openStylus,
  fillFields({ 'Hours already used': hours }),
  pressControls('Save', 'Back', 'Care')
]
const addStylus = [
  pressControls('Add a stylus'),
  fillFields({ Name: 'Nagaoka MP-110', 'Rated hours': '200' }),
  pressControls('Save')
]

/** Each entry is `name: [URL query, ...steps]`. */
export const TAB_SCENARIOS = {
  wantlist: [FREE, pressControls('Wantlist')],
  'wantlist-empty': ['', pressControls('Wantlist')],
  'wantlist-form': [FREE, pressControls('Wantlist', /^Spirit of Eden/)],
  care: [PRO, pressControls('Care')],
  'care-locked': [FREE, pressControls('Care')],
  'care-empty': ['subscriptionStatus=subscribed', pressControls('Care')],
  'care-stylus-due': [PRO, ...setInitialHours('270')],
  'care-life-reached': ['recordCount=1500&subscriptionStatus=subscribed', pressControls('Care')],
  'care-switch-stylus': [PRO, pressControls('Care', /switch stylus/)],
  history: [FREE, pressControls('Care', /^Play history/)],
  'history-empty': ['', pressControls('Care', /^Play history/)],
  stats: [PRO, pressControls('Care', 'Stats')],
  'stats-large': ['recordCount=1500&subscriptionStatus=subscribed', pressControls('Care', 'Stats')],
  'stats-empty': ['subscriptionStatus=subscribed', pressControls('Care', 'Stats')],
  'stats-locked': [FREE, pressControls('Care', 'Stats')],
  settings: [FREE, pressControls('Settings')],
  'settings-minutes': ['', pressControls('Settings', /^Default minutes/)],
  'settings-privacy': ['', pressControls('Settings', /^Privacy/)],
  'settings-terms': ['', pressControls('Settings', 'Terms')],
  'settings-licences': ['', pressControls('Settings', 'Licences')],
  'settings-licence-text': ['', pressControls('Settings', 'Licences', /^Commit Mono/)],
  styluses: [FREE, openStylus, pressControls('Retire'), ...addStylus],
  'styluses-empty': ['', pressControls('Settings', /^Styluses/)],
  'stylus-form': [FREE, openStylus, fillFields({ 'Rated hours': '0' }), pressControls('Save')],
  'stylus-delete': [FREE, openStylus, pressControls('Delete')],
  paywall: ['recordCount=25', pressControls('Add')],
  'paywall-lapsed': ['wantItemCount=5&subscriptionStatus=lapsed', pressControls('Wantlist', 'Add')],
  'paywall-loading': ['billingResponse=slow', openPaywall],
  'paywall-purchasing': ['billingResponse=slow', openPaywall, startTrial],
  'paywall-unreachable': ['billingResponse=unreachable', openPaywall],
  'paywall-pending': ['billingResponse=pending', openPaywall, startTrial],
  'paywall-cancelled': ['billingResponse=cancelled', openPaywall, startTrial],
  'paywall-refused': ['billingResponse=refused', openPaywall, startTrial],
  'paywall-nothing-to-restore': ['', openPaywall, pressControls('Restore')],
  'paywall-subscribed': [PRO, pressControls('Settings', /^Sidecount Pro/)],
  import: ['', openImport],
  'import-refused': ['', openImport, chooseFile({ name: 'records.xlsx', content: 'PK' })],
  'import-preview': ['', openImport, chooseFile(CSV_FILE)],
  'import-rows': ['', openImport, chooseFile(CSV_FILE), pressControls(/^Over the free limit/)],
  'import-columns': ['', openImport, chooseFile(HEADERLESS_FILE)],
  'import-summary': ['', openImport, chooseFile(CSV_FILE), pressControls('Import 25 records')],
  'import-progress': [
    'storageResponse=writeFailure',
    openImport,
    chooseFile(CSV_FILE),
    pressControls('Import 25 records')
  ],
  'import-backup': [FREE, openImport, chooseFile(BACKUP_FILE)]
}
