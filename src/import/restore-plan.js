import { getRemainingCapacity } from '#src/domain/tier-limits.js'
import { getIdSet } from '#src/export/export-data.js'

/** Returns the `entities` whose id is not among `otherEntities`. */
function subtractById (entities, otherEntities) {
  const otherIds = getIdSet(otherEntities)
  return entities.filter(({ id }) => !otherIds.has(id))
}

function getRecords ({ recordDocuments }) {
  return recordDocuments.map(({ record }) => record)
}

/** The limits never affect saved entries, so a backup that covers the device is exempt. */
function getCapacities ({ restored, saved, isPro }) {
  const isDeviceCovered =
    subtractById(getRecords(saved), getRecords(restored)).length === 0 &&
    subtractById(saved.wantItems, restored.wantItems).length === 0

  function getCapacity (collectionName, savedCount) {
    return isDeviceCovered ? Infinity : getRemainingCapacity({ collectionName, savedCount, isPro })
  }

  return {
    records: getCapacity('records', saved.recordDocuments.length),
    wantItems: getCapacity('wantItems', saved.wantItems.length)
  }
}

/** Returns the merged document, or null when `restoredDocument` adds nothing. */
function mergeRecordDocument ({ restoredDocument, savedDocument }) {
  const isNewer = restoredDocument.record.updatedAt > savedDocument.record.updatedAt
  const newPlays = subtractById(restoredDocument.plays, savedDocument.plays)
  const newCleanings = subtractById(restoredDocument.cleanings, savedDocument.cleanings)
  if (!isNewer && newPlays.length === 0 && newCleanings.length === 0) return null
  return {
    record: isNewer ? restoredDocument.record : savedDocument.record,
    plays: [...savedDocument.plays, ...newPlays],
    cleanings: [...savedDocument.cleanings, ...newCleanings]
  }
}

function planRecords ({ restored, saved, capacity }) {
  const savedDocuments = new Map(
    saved.recordDocuments.map((savedDocument) => [savedDocument.record.id, savedDocument])
  )
  const newDocuments = []
  const mergedDocuments = []
  for (const restoredDocument of restored.recordDocuments) {
    const savedDocument = savedDocuments.get(restoredDocument.record.id)
    if (savedDocument === undefined) newDocuments.push(restoredDocument)
    else mergedDocuments.push(mergeRecordDocument({ restoredDocument, savedDocument }))
  }
  const addedDocuments = newDocuments.slice(0, capacity)
  const updatedDocuments = mergedDocuments.filter(Boolean)
  const recordDocuments = [...addedDocuments, ...updatedDocuments]

  function countNewEntries (arrayName) {
    return recordDocuments.reduce((total, recordDocument) => {
      const savedCount = savedDocuments.get(recordDocument.record.id)?.[arrayName].length ?? 0
      return total + recordDocument[arrayName].length - savedCount
    }, 0)
  }

  const counts = {
    addedRecords: addedDocuments.length,
    updatedRecords: updatedDocuments.length,
    plays: countNewEntries('plays'),
    cleanings: countNewEntries('cleanings'),
    overLimitRecords: newDocuments.length - addedDocuments.length
  }
  return { recordDocuments, counts }
}

function planStyluses ({ restored, saved }) {
  const newStyluses = subtractById(restored.styluses, saved.styluses)
  const activeStylus = [...saved.styluses, ...newStyluses].find((stylus) => stylus.active)
  return newStyluses.map((stylus) => ({ ...stylus, active: stylus === activeStylus }))
}

function planSettings ({ restored, saved }) {
  if (saved.recordDocuments.length > 0) return null
  const isUnchanged = Object.entries(restored.settings)
    .every(([key, value]) => saved.settings[key] === value)
  return isUnchanged ? null : restored.settings
}

/**
 * Returns `{ changes, counts }`: what to write so that the device's `collection` includes `backup`.
 * Entities merge by id and nothing is deleted, so a repeated restore has no changes.
 */
export function planRestore ({ backup: { collection: restored }, collection: saved, isPro }) {
  const capacities = getCapacities({ restored, saved, isPro })
  const { recordDocuments, counts } = planRecords({ restored, saved, capacity: capacities.records })
  const styluses = planStyluses({ restored, saved })
  const newWantItems = subtractById(restored.wantItems, saved.wantItems)
  const wantItems = newWantItems.slice(0, capacities.wantItems)
  return {
    changes: { recordDocuments, styluses, wantItems, settings: planSettings({ restored, saved }) },
    counts: {
      ...counts,
      styluses: styluses.length,
      wantItems: wantItems.length,
      overLimitWantItems: newWantItems.length - wantItems.length
    }
  }
}
