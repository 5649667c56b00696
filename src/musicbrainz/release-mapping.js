// MusicBrainz omits unknown values from searches and sends null for them in lookups.

import { barcodeSchema } from '#src/domain/barcode.js'
import { MAX_MINUTES_PER_PLAY } from '#src/domain/field-schemas.js'
import { normalizeText, removePunctuation } from '#src/domain/text.js'

const MS_PER_MINUTE = 60_000
const PLACEHOLDERS = ['[no label]', '[none]']
const REGION_NAMES = { XE: 'Europe', XW: 'Worldwide' }
const VINYL_FORMAT_PATTERN = /\b(?:vinyl|flexi-disc|shellac|acetate)\b/i
const LP_SIZED_FORMATS = ['Vinyl', '12" Vinyl']

function isVinylMedium ({ format }) {
  return VINYL_FORMAT_PATTERN.test(format ?? '')
}

function isKnownValue (value) {
  return Boolean(value) && !PLACEHOLDERS.includes(value.toLowerCase())
}

function getCatalogKey (catalogNumber) {
  return removePunctuation(normalizeText(catalogNumber ?? ''))
}

/** Takes both values from one entry, so that the catalogue number belongs to the label. */
function mapLabelInfo (labelInfo, criteria) {
  const entries = labelInfo.map((entry) => ({
    label: isKnownValue(entry.label?.name) ? entry.label.name : null,
    catalogNumber: isKnownValue(entry['catalog-number']) ? entry['catalog-number'] : null
  }))
  const searchedEntry = entries.find(({ catalogNumber }) =>
    catalogNumber && getCatalogKey(catalogNumber) === getCatalogKey(criteria.catalogNumber)
  )
  const completeEntry = entries.find(({ label, catalogNumber }) => label && catalogNumber)
  const partialEntry = entries.find(({ label, catalogNumber }) => label || catalogNumber)
  return searchedEntry ?? completeEntry ?? partialEntry ?? { label: null, catalogNumber: null }
}

/** Returns text such as `2×12" Vinyl + CD`, or null when `formats` is empty. */
function joinFormats (formats) {
  const parts = [...new Set(formats)].map((format) => {
    const count = formats.filter((otherFormat) => otherFormat === format).length
    return count > 1 ? `${count}×${format}` : format
  })
  return parts.join(' + ') || null
}

function mapRelease (release, criteria) {
  const media = release.media ?? []
  const formats = media.map(({ format }) => format).filter(Boolean)
  const isAlbum = release['release-group']?.['primary-type'] === 'Album'
  // MusicBrainz has no "LP" format, and a collector's 12" is a single.
  const shelfFormats = formats.map((format) =>
    isAlbum && LP_SIZED_FORMATS.includes(format) ? 'LP' : format
  )
  const credits = release['artist-credit'] ?? []
  return {
    id: release.id,
    isVinyl: media.some(isVinylMedium),
    mediaDescription: joinFormats(formats),
    country: REGION_NAMES[release.country] ?? release.country ?? null,
    disambiguation: release.disambiguation || null,
    fields: {
      title: release.title ?? '',
      artist: credits.flatMap(({ name, joinphrase }) => [name, joinphrase]).join(''),
      year: Number(release.date?.slice(0, 4)) || null,
      ...mapLabelInfo(release['label-info'] ?? [], criteria),
      barcode: barcodeSchema.safeParse(release.barcode).data ?? null,
      format: joinFormats(shelfFormats),
      musicbrainzReleaseId: release.id
    }
  }
}

/** Returns `{ releases, totalCount }`. Throws when `body` is not a release search response. */
export function mapSearchResponse (body, criteria = {}) {
  if (!Array.isArray(body?.releases)) {
    throw new TypeError('MusicBrainz search response has no "releases" array')
  }
  const releases = body.releases.map((release) => mapRelease(release, criteria))
  return { releases, totalCount: body.count ?? releases.length }
}

/** Returns the total minutes of a release's vinyl tracks, or null when any length is unknown. */
export function getVinylMinutes (release) {
  const lengths = (release.media ?? [])
    .filter(isVinylMedium)
    .flatMap(({ tracks }) => tracks?.length > 0 ? tracks.map(({ length }) => length) : [null])
  if (lengths.length === 0 || !lengths.every((length) => length > 0)) return null
  const minutes = Math.round(lengths.reduce((total, length) => total + length) / MS_PER_MINUTE)
  return Math.min(Math.max(minutes, 1), MAX_MINUTES_PER_PLAY)
}

/** Returns `releases` without repeated ids, vinyl first and otherwise in their given order. */
export function rankReleases (releases) {
  const uniqueReleases = new Map(releases.map((release) => [release.id, release]))
  return [...uniqueReleases.values()].sort((first, second) => second.isVinyl - first.isVinyl)
}
