/** From best to worst. */
export const MEDIA_GRADES = ['M', 'NM', 'VG+', 'VG', 'G+', 'G', 'F', 'P']

export const SLEEVE_NON_GRADES = ['Generic', 'None']

export const SLEEVE_GRADES = [...MEDIA_GRADES, ...SLEEVE_NON_GRADES]

export const GRADE_NAMES = {
  M: 'Mint',
  NM: 'Near Mint',
  'VG+': 'Very Good Plus',
  VG: 'Very Good',
  'G+': 'Good Plus',
  G: 'Good',
  F: 'Fair',
  P: 'Poor',
  Generic: 'Generic',
  None: 'No sleeve'
}

export const MEDIA_GRADE_DESCRIPTIONS = {
  M: 'Flawless and unplayed.',
  NM: 'No visible wear, plays quietly.',
  'VG+': 'Light marks, plays well.',
  VG: 'Some scratches and noise.',
  'G+': 'Worn and noisy, but no skips.',
  G: 'Heavy wear, noise throughout.',
  F: 'Damaged, and may skip.',
  P: 'Cracked, warped or unplayable.'
}

export const SLEEVE_GRADE_DESCRIPTIONS = {
  M: 'Flawless, often still sealed.',
  NM: 'No creases, splits or wear.',
  'VG+': 'Slight wear at the edges.',
  VG: 'Ring wear or a small split.',
  'G+': 'Split seams or some writing.',
  G: 'Heavy wear, tape or writing.',
  F: 'Torn or stained.',
  P: 'Barely holds the record.',
  Generic: 'Plain or company sleeve.',
  None: 'The record only.'
}

/** `grade` may be null. */
export function getGradeName (grade) {
  return GRADE_NAMES[grade] ?? 'Not graded'
}
