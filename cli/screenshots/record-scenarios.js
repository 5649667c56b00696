import { fillFields, longPressControl, pressControls, waitForText } from '#cli/preview-steps.js'

const SAMPLE = 'recordCount=18'
const LARGE_SAMPLE = 'recordCount=212&subscriptionStatus=subscribed'
const LONG_TEXT = 'Симфония № 5 — Symphony in Several Long Movements '.repeat(4).trim()

const searchShelf = (text) => fillFields({ 'Search your shelf': text })
const openRecord = (title) => [searchShelf(title), pressControls(new RegExp(`^${title}`))]
const openScanner = pressControls('Add', 'Scan barcode')
const submitBarcode = [
  pressControls('Add', 'Type barcode'),
  fillFields({ Barcode: '042282852212' }),
  pressControls('Look up')
]
const addRecord = [
  pressControls('Add by hand'),
  fillFields({ Title: 'Blue Train', Artist: 'John Coltrane' }),
  pressControls('Save')
]

/** Each entry is `name: [URL query, ...steps]`. */
export const RECORD_SCENARIOS = {
  'shelf-empty': [''],
  'shelf-grid': [SAMPLE],
  'shelf-list': [LARGE_SAMPLE, pressControls('Show as list')],
  'shelf-search': [SAMPLE, searchShelf('blue')],
  'shelf-no-match': [SAMPLE, searchShelf('zither')],
  'shelf-sort': [SAMPLE, pressControls(/^Sort by/)],
  'shelf-filter': [LARGE_SAMPLE, pressControls('Filter', 'LP', '1970s')],
  'shelf-filtered': [LARGE_SAMPLE, pressControls('Filter', 'LP', '1970s', /^Show \d/)],
  'shelf-pick': [SAMPLE, pressControls('Pick a record')],
  'shelf-quick-actions': [SAMPLE, longPressControl(/^Journey/)],
  'shelf-add': [SAMPLE, pressControls('Add')],
  'shelf-removal': [SAMPLE, pressControls(/^Journey/, 'Remove')],
  'shelf-toast-over-sheet': [SAMPLE, pressControls(/^Journey/, 'Remove', 'Add')],
  'record-detail': [SAMPLE, ...openRecord('Kind of Blue')],
  'record-long-title': ['recordCount=28', ...openRecord('Lift Your')],
  'record-japanese': ['recordCount=28', ...openRecord('風街')],
  'record-long-text': [
    '',
    pressControls('Add by hand'),
    fillFields({ Title: LONG_TEXT, Artist: LONG_TEXT, Matrix: 'X'.repeat(90), Notes: LONG_TEXT }),
    pressControls('Generic', 'Save')
  ],
  'record-first-play': ['', ...addRecord, pressControls('Log play')],
  'record-form': ['', ...submitBarcode, pressControls(/1994/, 'Very Good Plus')],
  'record-form-errors': [
    '',
    pressControls('Add by hand'),
    fillFields({ Year: '59', Barcode: '123' }),
    pressControls('Save')
  ],
  'record-form-discard': ['', ...addRecord.slice(0, 2), pressControls('Close')],
  'play-form': [SAMPLE, ...openRecord('Aja'), pressControls(/^Played/, /^Date and time/)],
  'cleaning-form': ['', ...addRecord, pressControls('Log clean', /^Cleaned/)],
  'stylus-link-plays': [
    '',
    ...addRecord,
    pressControls('Log play', 'Add a stylus'),
    fillFields({ Name: 'Nagaoka MP-110', 'Rated hours': '200' }),
    pressControls('Save')
  ],
  scanner: ['', openScanner],
  'scanner-asking': ['cameraPermission=unanswered', openScanner],
  'scanner-denied': ['cameraPermission=denied', openScanner],
  'scanner-no-camera': ['cameraResponse=noCamera', openScanner],
  'scanner-error': ['cameraResponse=cameraError', openScanner],
  'lookup-barcode': ['', pressControls('Add', 'Type barcode')],
  'lookup-search': ['', pressControls('Add', 'Search by name or number')],
  'lookup-loading': ['lookupResponse=timeout', ...submitBarcode],
  'lookup-results': [
    '',
    ...submitBarcode,
    pressControls(/1994/, 'Save', 'Back'),
    ...submitBarcode,
    waitForText('3 releases')
  ],
  'lookup-empty': ['lookupResponse=empty', ...submitBarcode],
  'lookup-offline': ['lookupResponse=offline', ...submitBarcode],
  'lookup-failed': ['lookupResponse=503', ...submitBarcode, waitForText('Lookup unavailable')],
  'storage-read-failure': ['storageResponse=readFailure'],
  'storage-newer-version': ['storageResponse=newerVersion'],
  'storage-write-failure': [`${SAMPLE}&storageResponse=writeFailure`],
  'storage-unreadable-value': [`${SAMPLE}&storageResponse=unreadableValue`]
}
