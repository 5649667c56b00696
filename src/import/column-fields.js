import { identifySource } from './csv-sources.js'
import { matchColumn } from './header-matching.js'

export const REQUIRED_FIELDS = ['title', 'artist']

/** The only field that several columns may share. */
export const APPEND_FIELD = 'appendToNotes'

/** The fields of each destination, in form order. */
export const FIELD_LABELS = {
  records: {
    title: 'Title',
    artist: 'Artist',
    year: 'Year',
    label: 'Label',
    catalogNumber: 'Catalogue number',
    barcode: 'Barcode',
    matrix: 'Matrix',
    mediaGrade: 'Media grade',
    sleeveGrade: 'Sleeve grade',
    format: 'Format',
    minutesPerPlay: 'Minutes per play',
    location: 'Location',
    notes: 'Notes',
    createdAt: 'Date added',
    musicbrainzReleaseId: 'MusicBrainz release',
    [APPEND_FIELD]: 'Add to notes'
  },
  wantItems: {
    title: 'Title',
    artist: 'Artist',
    format: 'Format note',
    targetPrice: 'Target price',
    currency: 'Currency',
    createdAt: 'Date added',
    [APPEND_FIELD]: 'Add to format note'
  }
}

const WANTLIST_NAME_PATTERN = /(want|wish|wunsch|such).?list|(?<![a-z])(wants|wanted|deseos|desejos|souhaits)(?![a-z])/i

/** Gives each field to its best-named column. Any other notes column is appended. */
function matchColumnFields ({ table, destination }) {
  const matches = table.columns.map(matchColumn)
  const bestIndexes = {}
  matches.forEach((match, index) => {
    if (match === undefined || !(match.field in FIELD_LABELS[destination])) return
    const bestRank = matches[bestIndexes[match.field]]?.rank ?? Infinity
    if (match.rank < bestRank) bestIndexes[match.field] = index
  })
  return matches.map((match, index) => {
    if (bestIndexes[match?.field] === index) return match.field
    return match?.field === 'notes' ? APPEND_FIELD : null
  })
}

function getDefaultDestination ({ table, fileName }) {
  const { destination } = identifySource(table.columns.map(({ name }) => name ?? ''))
  return destination ?? (WANTLIST_NAME_PATTERN.test(fileName) ? 'wantItems' : 'records')
}

export function createDefaultOptions ({ table, fileName }) {
  const destination = getDefaultDestination({ table, fileName })
  const columnFields = matchColumnFields({ table, destination })
  return { destination, includeNonVinyl: false, columnFields }
}

/** Returns the `{ value, label }` fields that a column can fill in `destination`. */
export function getFieldChoices (destination) {
  return Object.entries(FIELD_LABELS[destination]).map(([value, label]) => ({ value, label }))
}

/** Gives `field`, or null, to the column at `columnIndex`, and takes it from any other column. */
export function assignColumnField ({ options, columnIndex, field }) {
  const columnFields = options.columnFields.map((currentField, index) => {
    if (index === columnIndex) return field
    return currentField === field && field !== APPEND_FIELD ? null : currentField
  })
  return { ...options, columnFields }
}

/** Matches the columns for `destination`, then reapplies the user's changes that it supports. */
export function changeDestination ({ table, options, destination }) {
  const previousDefaults = matchColumnFields({ table, destination: options.destination })
  const columnFields = matchColumnFields({ table, destination })
  let nextOptions = { ...options, destination, columnFields }
  options.columnFields.forEach((field, columnIndex) => {
    const isUserChoice = field !== previousDefaults[columnIndex]
    const isSupported = field === null || field in FIELD_LABELS[destination]
    if (isUserChoice && isSupported) {
      nextOptions = assignColumnField({ options: nextOptions, columnIndex, field })
    }
  })
  return nextOptions
}

export function includesRequiredFields (fields) {
  return REQUIRED_FIELDS.every((field) => fields.includes(field))
}

export function hasRequiredColumns (options) {
  return includesRequiredFields(options.columnFields)
}
