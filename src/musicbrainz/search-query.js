const LUCENE_SPECIAL_PATTERN = /[+\-&|!(){}[\]^"~*?:\\/]/g

const SEARCH_FIELDS = { catalogNumber: 'catno', artist: 'artist', title: 'release' }

/** Returns the Lucene query for `{ barcode }`, or for any of `{ catalogNumber, artist, title }`. */
export function buildSearchQuery (criteria) {
  if (criteria.barcode) return `barcode:${criteria.barcode}`
  return Object.entries(SEARCH_FIELDS)
    .filter(([criterionName]) => criteria[criterionName])
    .map(([criterionName, searchField]) => {
      const escapedValue = criteria[criterionName].replace(LUCENE_SPECIAL_PATTERN, '\\$&')
      return `${searchField}:"${escapedValue}"`
    })
    .join(' AND ')
}
