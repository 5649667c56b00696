import { summarizeRecordDocument } from '#src/domain/record-summary.js'
import { calculateStylusWear } from '#src/domain/stylus-wear.js'

function roundHours (hours) {
  return Math.round(hours * 100) / 100
}

function sumHours (plays) {
  return roundHours(plays.reduce((total, play) => total + play.minutes, 0) / 60)
}

function addRecordEstimates ({ recordDocument, stylusIds }) {
  const { record, plays } = recordDocument
  const { lastCleanedAt, playCountSinceCleaning } = summarizeRecordDocument(recordDocument)
  return {
    ...record,
    lastCleanedAt,
    estimatedPlaysSinceClean: playCountSinceCleaning,
    estimatedHoursPlayed: sumHours(plays),
    estimatedStylusHours: sumHours(plays.filter((play) => stylusIds.has(play.stylusId)))
  }
}

function addStylusEstimates ({ stylus, recordDocuments }) {
  const { usedHours, remainingHours } = calculateStylusWear({ stylus, recordDocuments })
  return {
    ...stylus,
    estimatedHoursUsed: roundHours(usedHours),
    estimatedHoursRemaining: roundHours(remainingHours)
  }
}

export function getIdSet (entities) {
  return new Set(entities.map(({ id }) => id))
}

/** Returns `plays` with a null `stylusId` wherever it is not in `stylusIds`. */
export function unlinkUnknownStyluses ({ plays, stylusIds }) {
  return plays.map((play) => stylusIds.has(play.stylusId) ? play : { ...play, stylusId: null })
}

/** Flattens `collection` into one array an entity, with the derived figures. */
export function createExportData ({ recordDocuments, styluses, wantItems, settings }) {
  const stylusIds = getIdSet(styluses)
  const plays = recordDocuments.flatMap((recordDocument) => recordDocument.plays)
  return {
    records: recordDocuments.map((recordDocument) =>
      addRecordEstimates({ recordDocument, stylusIds })
    ),
    plays: unlinkUnknownStyluses({ plays, stylusIds }),
    cleanings: recordDocuments.flatMap((recordDocument) => recordDocument.cleanings),
    styluses: styluses.map((stylus) => addStylusEstimates({ stylus, recordDocuments })),
    wantItems,
    settings
  }
}
