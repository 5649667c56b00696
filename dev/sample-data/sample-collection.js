import dayjs from 'dayjs'

import { getCalendarDate, MS_PER_DAY } from '#src/domain/calendar.js'
import {
  createCleaning,
  createPlay,
  createRecordDocument,
  createStylus,
  createWantItem
} from '#src/domain/entities.js'
import { saveCollectionChanges } from '#src/store/collection.js'
import { createStore } from '#src/store/create-store.js'
import { loadCollection } from '#src/store/lifecycle.js'
import { ALBUMS, WANTLIST_ALBUMS } from './albums.js'
import { inventAlbum } from './invented-albums.js'
import { createRandom } from './random.js'

const PLAYS_PER_RECORD = 10
const HISTORY_DAYS = 500
const GRADES = ['M', 'NM', 'NM', 'NM', 'VG+', 'VG+', 'VG+', 'VG', 'VG', 'G+', null]
const LOCATIONS = ['Living room', 'Living room', 'Hall', 'Box 1', 'Box 2', null]
const FORMATS = ['LP', 'LP', 'LP', '2×LP', '12"', '10"', '7"']

const FIRST_RECORD_DETAILS = {
  matrix: 'XLP47324-1D',
  mediaGrade: 'VG+',
  sleeveGrade: 'VG',
  notes: 'Six-eye label. Light crackle at the start of side two.'
}

function createRecordFields ({ index, random }) {
  const isRealAlbum = index < ALBUMS.length
  return {
    ...(isRealAlbum ? ALBUMS[index] : inventAlbum(random)),
    barcode: isRealAlbum ? null : String(5_000_000_000_000 + index),
    matrix: isRealAlbum ? null : `MX-${random.getInteger(99_999)}-A1`,
    mediaGrade: random.pickItem(GRADES),
    sleeveGrade: random.pickItem([...GRADES, 'Generic']),
    format: isRealAlbum ? 'LP' : random.pickItem(FORMATS),
    location: random.pickItem(LOCATIONS),
    notes: null,
    musicbrainzReleaseId: null,
    ...(index === 0 && FIRST_RECORD_DETAILS)
  }
}

/** Returns a collection with ten plays and one cleaning a record, unevenly distributed. */
export function createSampleCollection ({
  recordCount,
  wantItemCount = 0,
  now = new Date(),
  seed = 1959
}) {
  const random = createRandom(seed)
  const historyStart = dayjs(now).subtract(HISTORY_DAYS, 'day')
  const lastMidnight = dayjs(now).startOf('day').valueOf()

  /** Returns a time in the last quarter of a past day. */
  function getPastTime () {
    const offsetMs = random.getInteger(HISTORY_DAYS * MS_PER_DAY)
    return new Date(lastMidnight - offsetMs + 0.75 * (offsetMs % MS_PER_DAY))
  }

  const stylus = createStylus({
    fields: {
      name: 'Ortofon 2M Blue',
      ratedHours: 500,
      initialHours: 0,
      installedAt: getCalendarDate(historyStart),
      cleanThresholdPlays: 10,
      active: true
    }
  })

  const recordDocuments = Array.from({ length: recordCount }, (_, index) => createRecordDocument({
    fields: createRecordFields({ index, random }),
    now: historyStart.subtract(index, 'hour').toDate()
  }))

  for (let playIndex = 0; playIndex < recordCount * PLAYS_PER_RECORD; playIndex += 1) {
    // The lower of two indexes, so that the first records are the most played.
    const recordIndex = Math.min(random.getInteger(recordCount), random.getInteger(recordCount))
    const { record, plays } = recordDocuments[recordIndex]
    const { id: recordId, minutesPerPlay: minutes } = record
    plays.push(createPlay({ recordId, stylusId: stylus.id, minutes, now: getPastTime() }))
  }

  for (const { record, cleanings } of recordDocuments) {
    cleanings.push(createCleaning({ recordId: record.id, now: getPastTime() }))
  }

  const wantItems = Array.from({ length: wantItemCount }, (_, index) => {
    const { title, artist, formatNote = null, targetPrice = null } =
      WANTLIST_ALBUMS[index] ?? inventAlbum(random)
    return createWantItem({
      fields: { title, artist, formatNote, targetPrice, currency: 'GBP' },
      now: dayjs(now).subtract(index + 1, 'day').toDate()
    })
  })

  return { recordDocuments, styluses: recordCount > 0 ? [stylus] : [], wantItems }
}

/** Writes entities to `storage` through the app's own store. */
export async function writeCollection ({
  storage,
  collection: { recordDocuments = [], styluses = [], wantItems = [], settings = null }
}) {
  const store = createStore({ storage })
  await store.dispatch(loadCollection())
  await store.dispatch(saveCollectionChanges({ recordDocuments, styluses, wantItems, settings }))
}
