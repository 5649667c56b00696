import Papa from 'papaparse'

import { createExportData } from './export-data.js'
import { createFileName } from './file-name.js'
import { FORMULA_PATTERN } from './formula-escape.js'

const NEWLINE = '\r\n'

const COLUMN_NAMES = {
  records: [
    'id', 'title', 'artist', 'year', 'label', 'catalogNumber', 'matrix', 'barcode', 'mediaGrade',
    'sleeveGrade', 'format', 'minutesPerPlay', 'location', 'notes', 'musicbrainzReleaseId',
    'createdAt', 'updatedAt', 'deletedAt', 'lastCleanedAt', 'estimatedPlaysSinceClean',
    'estimatedHoursPlayed', 'estimatedStylusHours'
  ],
  plays: ['id', 'recordId', 'stylusId', 'playedAt', 'minutes', 'recordTitle', 'recordArtist'],
  cleanings: ['id', 'recordId', 'cleanedAt', 'recordTitle', 'recordArtist'],
  styluses: [
    'id', 'name', 'ratedHours', 'initialHours', 'installedAt', 'cleanThresholdPlays', 'active',
    'retiredAt', 'estimatedHoursUsed', 'estimatedHoursRemaining'
  ],
  wants: ['id', 'title', 'artist', 'formatNote', 'targetPrice', 'currency', 'createdAt'],
  settings: ['defaultMinutesPerPlay', 'lastExportedAt', 'shelfSort', 'shelfView']
}

function serializeCsv ({ columnNames, entities }) {
  const rows = entities.map((entity) => columnNames.map((columnName) => entity[columnName]))
  const csv = Papa.unparse([columnNames, ...rows], {
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN
  })
  // Without a byte order mark, Excel reads the file in the system's legacy encoding.
  return Papa.BYTE_ORDER_MARK + csv + NEWLINE
}

/** Returns one `{ name, content }` file an entity. */
export function createCsvExport ({ collection, now }) {
  const { records, plays, cleanings, styluses, wantItems, settings } = createExportData(collection)
  const recordsById = new Map(records.map((record) => [record.id, record]))

  function addRecordNames (historyEntry) {
    const { title, artist } = recordsById.get(historyEntry.recordId)
    return { ...historyEntry, recordTitle: title, recordArtist: artist }
  }

  const entitiesBySubject = {
    records,
    plays: plays.map(addRecordNames),
    cleanings: cleanings.map(addRecordNames),
    styluses,
    wants: wantItems,
    settings: [settings]
  }
  return Object.entries(entitiesBySubject).map(([subject, entities]) => ({
    name: createFileName({ subject, extension: 'csv', now }),
    content: serializeCsv({ columnNames: COLUMN_NAMES[subject], entities })
  }))
}
