import {
  getVinylMinutes,
  mapSearchResponse,
  rankReleases
} from '#src/musicbrainz/release-mapping.js'

function mapRelease (release) {
  return mapSearchResponse({ count: 1, releases: [{ id: 'b1c2', ...release }] }).releases[0]
}

const buildMedia = (formats) => formats.map((format) => ({ format }))
const buildLabelInfo = (name, number) => ({ label: { name }, 'catalog-number': number })

function buildMedium (format, lengths) {
  return { format, tracks: lengths.map((length) => ({ length })) }
}

describe('mapSearchResponse', () => {
  test('maps a release to the fields of a record', () => {
    const { fields } = mapRelease({
      title: 'Kind of Blue',
      date: '1959-08-17',
      barcode: '886976805715',
      'artist-credit': [{ name: 'Miles Davis' }],
      'label-info': [buildLabelInfo('Columbia', 'CL 1355')],
      media: buildMedia(['10" Vinyl'])
    })
    expect(fields).toEqual({
      title: 'Kind of Blue',
      artist: 'Miles Davis',
      year: 1959,
      label: 'Columbia',
      catalogNumber: 'CL 1355',
      barcode: '886976805715',
      format: '10" Vinyl',
      musicbrainzReleaseId: 'b1c2'
    })
  })

  test.each([undefined, null])('maps a release whose values are all %s', (value) => {
    const keys = ['title', 'date', 'barcode', 'artist-credit', 'label-info', 'media', 'country']
    expect(mapRelease(Object.fromEntries(keys.map((key) => [key, value])))).toStrictEqual({
      id: 'b1c2',
      isVinyl: false,
      mediaDescription: null,
      country: null,
      disambiguation: null,
      fields: {
        title: '',
        artist: '',
        year: null,
        label: null,
        catalogNumber: null,
        barcode: null,
        format: null,
        musicbrainzReleaseId: 'b1c2'
      }
    })
  })

  test.each([
    [{ date: '1994' }, { fields: { year: 1994 } }],
    [{ date: '1994-08' }, { fields: { year: 1994 } }],
    [{ date: '' }, { fields: { year: null } }],
    [{ date: '????-08-22' }, { fields: { year: null } }],
    [{ barcode: '' }, { fields: { barcode: null } }],
    [{ barcode: '12345' }, { fields: { barcode: null } }],
    [{ country: 'GB' }, { country: 'GB' }],
    [{ country: 'XE' }, { country: 'Europe' }],
    [{ country: 'XW' }, { country: 'Worldwide' }],
    [{ disambiguation: 'mono' }, { disambiguation: 'mono' }],
    [{ disambiguation: '' }, { disambiguation: null }]
  ])('maps %j to %j', (release, expectedValues) => {
    expect(mapRelease(release)).toMatchObject(expectedValues)
  })

  test('joins several artists with their join phrases', () => {
    const credits = [
      { name: 'Stan Getz', joinphrase: ' & ' },
      { name: 'João Gilberto', joinphrase: ' feat. ' },
      { name: 'Jobim' }
    ]
    expect(mapRelease({ 'artist-credit': credits }).fields.artist)
      .toBe('Stan Getz & João Gilberto feat. Jobim')
  })

  test.each([
    ['both placeholders', [null, null], [buildLabelInfo('[no label]', '[none]')]],
    ['a capitalised placeholder', ['Argo', null], [buildLabelInfo('Argo', '[None]')]],
    ['no label', [null, 'LP-628'], [{ label: null, 'catalog-number': 'LP-628' }]],
    ['two entries', ['Argo', '1'], [buildLabelInfo('Argo', '1'), buildLabelInfo('Chess', '2')]],
    ['one complete entry', ['Chess', '2'], [buildLabelInfo('Argo'), buildLabelInfo('Chess', '2')]],
    ['two partial entries', ['Argo', null], [buildLabelInfo('Argo'), { 'catalog-number': '2' }]]
  ])('maps label-info with %s to %j', (_, expectedValues, labelInfo) => {
    const { label, catalogNumber } = mapRelease({ 'label-info': labelInfo }).fields
    expect([label, catalogNumber]).toEqual(expectedValues)
  })

  test.each([
    ['Album', ['12" Vinyl'], 'LP'],
    ['Album', ['Vinyl', '12" Vinyl', 'CD'], '2×LP + CD'],
    ['Album', ['12" Vinyl', '7" Vinyl'], 'LP + 7" Vinyl'],
    ['Album', [undefined], null],
    ['Single', ['12" Vinyl'], '12" Vinyl']
  ])('gives a release of type %s on %j the format %j', (primaryType, formats, expectedFormat) => {
    const release = { 'release-group': { 'primary-type': primaryType }, media: buildMedia(formats) }
    expect(mapRelease(release).fields.format).toBe(expectedFormat)
  })

  test('describes the media of a box set', () => {
    const media = buildMedia(['12" Vinyl', 'CD', '12" Vinyl'])
    expect(mapRelease({ media }).mediaDescription).toBe('2×12" Vinyl + CD')
  })

  test.each([
    [['Vinyl'], true],
    [['7" Vinyl'], true],
    [['Flexi-disc'], true],
    [['Shellac'], true],
    [['CD', '12" Vinyl'], true],
    [['CD'], false],
    [['Digital Media'], false]
  ])('the media %j are vinyl: %s', (formats, isVinyl) => {
    expect(mapRelease({ media: buildMedia(formats) }).isVinyl).toBe(isVinyl)
  })

  test('reports the total count of all pages', () => {
    expect(mapSearchResponse({ count: 322, releases: [{ id: 'a' }] }).totalCount).toBe(322)
  })

  test.each([null, '', { error: 'Not Found' }])('throws for the body %j', (body) => {
    expect(() => mapSearchResponse(body)).toThrow('no "releases" array')
  })
})

describe('getVinylMinutes', () => {
  test.each([
    ['a total of 40:29', 40, [buildMedium('Vinyl', [1_214_500, 1_214_500])]],
    ['a total of 40:30', 41, [buildMedium('Vinyl', [1_215_000, 1_215_000])]],
    ['a total of 2 seconds', 1, [buildMedium('7" Vinyl', [2000])]],
    ['a total of 3 hours', 120, [buildMedium('Vinyl', [10_800_000])]],
    ['a box set, from its vinyl only', 42, [
      buildMedium('12" Vinyl', [600_000, 600_000]),
      buildMedium('CD', [2_520_000, null]),
      buildMedium('12" Vinyl', [1_320_000])
    ]]
  ])('maps %s to %i', (_, expectedMinutes, media) => {
    expect(getVinylMinutes({ media })).toBe(expectedMinutes)
  })

  test.each([
    ['a null length', [buildMedium('Vinyl', [600_000, null])]],
    ['a disc with no track list', [buildMedium('Vinyl', [600_000]), { format: 'Vinyl' }]],
    ['no vinyl', [buildMedium('CD', [600_000]), buildMedium(null, [600_000])]],
    ['no media', undefined]
  ])('is null for a release with %s', (_, media) => {
    expect(getVinylMinutes({ media })).toBeNull()
  })
})

describe('rankReleases', () => {
  const rankIds = (releases) => rankReleases(releases).map(({ id }) => id)

  test('lists vinyl first and otherwise keeps the order', () => {
    const releases = [false, true, false, true].map((isVinyl, id) => ({ id, isVinyl }))
    expect(rankIds(releases)).toEqual([1, 3, 0, 2])
  })

  test('lists a release once when two pages contain it', () => {
    expect(rankIds(['a', 'b', 'a'].map((id) => ({ id, isVinyl: true })))).toEqual(['a', 'b'])
  })
})

test.each(['12" LaserDisc', 'VinylDisc (CD side)'])('%s is not vinyl', (format) => {
  const { releases } = mapSearchResponse({ releases: [{ id: 'b1c2', media: [{ format }] }] })
  expect(releases[0].isVinyl).toBe(false)
})
