import { weakMapMemoize } from '@reduxjs/toolkit'

import { normalizeText, removePunctuation } from './text.js'

const MAX_BARCODE_LENGTH = 14

const createSearchEntry = weakMapMemoize((record) => {
  const { title, artist, label, location, catalogNumber, matrix } = record
  // Zero padding lets a UPC-A match its EAN-13 form.
  const barcode = record.barcode?.padStart(MAX_BARCODE_LENGTH, '0')
  const codes = [catalogNumber, matrix, barcode].filter(Boolean)
  const compactCodes = normalizeText(codes.map(removePunctuation).join('\n'))
  const text = normalizeText([title, artist, label, location, catalogNumber, matrix].join('\n'))
  return { record, compactCodes, text: `${text}\n${compactCodes}` }
})

/** Normalises the searchable fields of `records` once, for `searchRecords`. */
export function createSearchIndex (records) {
  return records.map((record) => createSearchEntry(record))
}

function filterByWord (entries, word) {
  const compactWord = removePunctuation(word)
  if (compactWord === word || compactWord === '') {
    return entries.filter((entry) => entry.text.includes(word))
  }
  return entries.filter((entry) =>
    entry.text.includes(word) || entry.compactCodes.includes(compactWord)
  )
}

/** Returns the records in which every word of `query` occurs, in the order of `searchIndex`. */
export function searchRecords ({ searchIndex, query }) {
  const words = normalizeText(query).trim().split(/\s+/)
  return words.reduce(filterByWord, searchIndex).map((entry) => entry.record)
}
