import { z } from 'zod'

import { APP_NAME } from '#src/config.js'
import { formatNumber } from '#src/domain/display-format.js'
import { timestampSchema } from '#src/domain/field-schemas.js'
import { cleaningSchema, playSchema } from '#src/domain/history-schemas.js'
import { createRecordSchema } from '#src/domain/record-schema.js'
import { settingsSchema } from '#src/domain/settings-schema.js'
import { stylusSchema } from '#src/domain/stylus-schema.js'
import { wantItemSchema } from '#src/domain/want-item-schema.js'
import { getIdSet, unlinkUnknownStyluses } from '#src/export/export-data.js'
import { FORMAT_VERSION } from '#src/export/json-export.js'

import { ImportError } from './import-error.js'

/** The user's word for an element of each array in a backup. */
const ENTITY_NOUNS = {
  records: 'record',
  plays: 'play',
  cleanings: 'clean',
  styluses: 'stylus',
  wantItems: 'wantlist item'
}

function createDamageError (problem) {
  return new ImportError(
    `This backup is damaged: ${problem}. Choose another backup, or export a new one.`
  )
}

function describeEntity ({ arrayName, index }) {
  return `${ENTITY_NOUNS[arrayName]} ${formatNumber(index + 1)}`
}

function describeIssue ({ path: [arrayName, index] }) {
  if (typeof index !== 'number') return 'part of it is missing or unreadable'
  return `${describeEntity({ arrayName, index })} has a missing or unreadable detail`
}

function parseJson (text) {
  try {
    return JSON.parse(text)
  } catch (cause) {
    throw new ImportError(
      'This file is incomplete or damaged, so it cannot be read as a backup. ' +
      'Copy or export it again, then choose the new file.',
      { cause }
    )
  }
}

function assertFormatVersion (json) {
  if (json?.app !== APP_NAME) {
    throw new ImportError(
      `This file is not a ${APP_NAME} backup. Choose a file made by Export JSON, or a CSV file.`
    )
  }
  if (json.formatVersion > FORMAT_VERSION) {
    throw new ImportError(
      `This backup was made by a newer version of ${APP_NAME}. Update the app, then try again.`
    )
  }
}

function validateBackup ({ json, now }) {
  const backupSchema = z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    exportedAt: timestampSchema,
    // An export omits removed records, and the next launch would purge a restored one.
    records: z.array(createRecordSchema({ now }).extend({ deletedAt: z.null().default(null) })),
    plays: z.array(playSchema),
    cleanings: z.array(cleaningSchema),
    styluses: z.array(stylusSchema),
    wantItems: z.array(wantItemSchema),
    settings: settingsSchema
  })
  const result = backupSchema.safeParse(json)
  if (!result.success) throw createDamageError(describeIssue(result.error.issues[0]))
  return result.data
}

function assertUniqueIds (data) {
  for (const [arrayName, noun] of Object.entries(ENTITY_NOUNS)) {
    if (getIdSet(data[arrayName]).size < data[arrayName].length) {
      throw createDamageError(`it holds the same ${noun} twice`)
    }
  }
}

function groupByRecord ({ records, plays, cleanings }) {
  const recordDocuments = new Map(
    records.map((record) => [record.id, { record, plays: [], cleanings: [] }])
  )
  for (const [arrayName, historyEntries] of Object.entries({ plays, cleanings })) {
    historyEntries.forEach((historyEntry, index) => {
      const recordDocument = recordDocuments.get(historyEntry.recordId)
      if (recordDocument === undefined) {
        throw createDamageError(`the record for ${describeEntity({ arrayName, index })} is missing`)
      }
      recordDocument[arrayName].push(historyEntry)
    })
  }
  return [...recordDocuments.values()]
}

/** Validates all of a JSON export and returns `{ exportedAt, collection }`. Throws ImportError. */
export function parseBackup ({ text, now }) {
  const json = parseJson(text)
  assertFormatVersion(json)
  const data = validateBackup({ json, now })
  assertUniqueIds(data)

  const { exportedAt, records, cleanings, styluses, wantItems, settings } = data
  const plays = unlinkUnknownStyluses({ plays: data.plays, stylusIds: getIdSet(styluses) })
  const recordDocuments = groupByRecord({ records, plays, cleanings })
  return { exportedAt, collection: { recordDocuments, styluses, wantItems, settings } }
}
