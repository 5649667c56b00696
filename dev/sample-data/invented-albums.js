const ADJECTIVES = (
  'Amber Blue Broken Distant Early Electric Faded Golden Hollow Inner Jagged Late Midnight ' +
  'Northern Open Pale Quiet Restless Slow Tidal Upper Velvet Winter Young Éternel'
).split(' ')

const NOUNS = (
  'Arcade Bridges Circuit Dances Engines Fields Gardens Harbour Islands Journeys Kingdom ' +
  'Lanterns Machines Notebook Orchard Postcards Questions Rivers Signals Transmissions Weather'
).split(' ')

const ARTIST_SUFFIXES = ['Trio', 'Quartet', 'Band', 'Orchestra', 'Sound System', 'Société', 'Club']

/** Returns an invented album, for sample collections larger than the list of real ones. */
export function inventAlbum ({ pickItem, getInteger }) {
  const label = `${pickItem(NOUNS)} Records`
  return {
    title: `${pickItem(ADJECTIVES)} ${pickItem(NOUNS)}`,
    artist: `${pickItem(['', '', 'The '])}${pickItem(NOUNS)} ${pickItem(ARTIST_SUFFIXES)}`,
    year: 1955 + getInteger(70),
    label,
    catalogNumber: `${label.slice(0, 3).toUpperCase()} ${1000 + getInteger(9000)}`,
    minutesPerPlay: 30 + getInteger(25)
  }
}
