import { APP_NAME } from '#src/config.js'

import { getHeaderKey } from './header-matching.js'
import { ImportError } from './import-error.js'

/** Column names that identify an export. The first signature that a header contains applies. */
const SIGNATURES = [
  {
    source: 'sidecount',
    destination: 'records',
    names: ['catalogNumber', 'mediaGrade', 'minutesPerPlay', 'createdAt']
  },
  {
    source: 'sidecount',
    destination: 'wantItems',
    names: ['formatNote', 'targetPrice', 'createdAt']
  },
  { source: 'discogs', destination: 'records', names: ['release_id', 'CollectionFolder'] },
  { source: 'discogs', destination: 'records', names: ['Collection Media Condition'] },
  { source: 'discogs', destination: 'wantItems', names: ['Catalog#', 'release_id', 'Notes'] },
  { source: 'discogs', names: ['Catalog#', 'release_id'] },
  { source: 'clz', names: ['Package/Sleeve Condition'] },
  { source: 'clz', names: ['Collection Status'] },
  { source: 'clz', names: ['Cat No', 'Added Date'] },
  { source: 'spreadsheet', destination: 'wantItems', names: ['Target Price'] },
  { source: 'spreadsheet', names: [] }
]

/** Column names that identify the files of our CSV export that cannot be imported. */
const EXPORT_ONLY_SIGNATURES = {
  plays: ['recordId', 'playedAt'],
  cleanings: ['recordId', 'cleanedAt'],
  styluses: ['ratedHours', 'installedAt'],
  settings: ['defaultMinutesPerPlay']
}

function containsNames ({ headerCells, names }) {
  const headerKeys = headerCells.map(getHeaderKey)
  return names.every((name) => headerKeys.includes(getHeaderKey(name)))
}

/** Returns `{ source, destination }`. `destination` is undefined unless the header implies one. */
export function identifySource (headerCells) {
  return SIGNATURES.find(({ names }) => containsNames({ headerCells, names }))
}

export function assertImportableHeader (headerCells) {
  for (const [subject, names] of Object.entries(EXPORT_ONLY_SIGNATURES)) {
    if (containsNames({ headerCells, names })) {
      throw new ImportError(
        `This is the ${subject} file of a ${APP_NAME} export. Choose the records or wants file, ` +
        `or restore a JSON backup to bring back your ${subject}.`
      )
    }
  }
}
