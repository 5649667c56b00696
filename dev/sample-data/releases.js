// Sample releases in the shape of MusicBrainz's responses. The ids are invented.

function createRelease ({ id, title, artist, date, label, catalogNumber, formats, ...details }) {
  return {
    id: `00000000-0000-4000-8000-${String(id).padStart(12, '0')}`,
    title,
    date,
    'artist-credit': [{ name: artist }],
    'label-info': [{ 'catalog-number': catalogNumber, label: { name: label } }],
    'release-group': { 'primary-type': 'Album' },
    media: formats.map((format) => ({
      format,
      tracks: [{ length: 22 * 60_000 }, { length: 23 * 60_000 }]
    })),
    ...details
  }
}

const DUMMY = {
  title: 'Dummy',
  artist: 'Portishead',
  barcode: '042282852212',
  label: 'Go! Beat',
  catalogNumber: '828 522-1',
  formats: ['12" Vinyl']
}

export const RELEASES = [
  { ...DUMMY, id: 1, label: 'Go! Discs', catalogNumber: '[none]', formats: [] },
  { ...DUMMY, id: 2, date: '1994-08-22', country: 'GB' },
  { ...DUMMY, id: 3, date: '2008', country: 'XE', disambiguation: 'reissue' },
  {
    id: 4,
    title: 'In Rainbows',
    artist: 'Radiohead',
    barcode: '634904032418',
    date: '2007-12-31',
    label: 'XL Recordings',
    catalogNumber: 'XLLP 324',
    formats: ['12" Vinyl'],
    country: 'GB'
  }
].map(createRelease)

/** The title of each barcode that the lookup stand-in knows. */
export const SAMPLE_BARCODES = new Map(RELEASES.map(({ barcode, title }) => [barcode, title]))
