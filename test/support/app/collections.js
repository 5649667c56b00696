import { buildList, buildRecordDocument, buildWantItem } from '#test/support/builders.js'

/** Zero padding makes the alphabetical order equal the numerical one. */
function formatOrdinal (index) {
  return String(index + 1).padStart(2, '0')
}

/** Returns records titled "Album 01", "Album 02" and so on. */
export function buildShelf (recordCount) {
  return buildList(recordCount, (index) =>
    buildRecordDocument({ title: `Album ${formatOrdinal(index)}` })
  )
}

/** Returns want items titled "Want 01", "Want 02" and so on. */
export function buildWantlist (wantItemCount) {
  return buildList(wantItemCount, (index) =>
    buildWantItem({ title: `Want ${formatOrdinal(index)}` })
  )
}

/** Returns a value for the `plays` of `buildRecordDocument`. */
export function buildPlays (playCount, overrides = {}) {
  return buildList(playCount, () => overrides)
}
