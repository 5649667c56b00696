// The text that an import writes into notes and shows in its preview.

import { formatNumber } from '#src/domain/display-format.js'

const EXCERPT_LENGTH = 60
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/

/** Returns at most `maxLength` code units of `text`, without splitting a surrogate pair. */
export function truncateText ({ text, maxLength }) {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '').trimEnd()
}

/** Returns the start of `text` on one line, for the preview's lists. */
export function createExcerpt (text) {
  const line = text.replace(/\s+/g, ' ')
  if (line.length <= EXCERPT_LENGTH) return line
  return `${truncateText({ text: line, maxLength: EXCERPT_LENGTH })}…`
}

/** `label` is null for a cell of an unnamed column. */
export function formatNoteLine ({ label, cell }) {
  return label === null ? cell : `${label}: ${cell}`
}

export function describeCell ({ label, cell }) {
  return `${label ?? 'Text'} “${createExcerpt(cell)}”`
}

export function describeTruncation ({ label, maxLength }) {
  return `${label} shortened to ${formatNumber(maxLength)} characters`
}
