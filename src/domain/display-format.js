import dayjs from 'dayjs'

export const ESTIMATE_CAPTION = 'Estimate from your logged plays'

/** Inserts thousands separators. `Intl.NumberFormat` is a slow native call on Android. */
export function formatNumber (value) {
  return String(value).replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','))
}

/** `noun` must have a regular plural. */
export function pluralizeNoun (count, noun) {
  return count === 1 ? noun : `${noun}s`
}

/** Returns "1 play" or "1,200 plays". */
export function formatCount (count, noun) {
  return `${formatNumber(count)} ${pluralizeNoun(count, noun)}`
}

/** Rounds to one decimal place. `toFixed` alone rounds 0.15 down, because of its binary value. */
export function roundHours (hours) {
  return Math.round(hours * 10) / 10
}

export function formatHours (hours) {
  return formatNumber(roundHours(hours).toFixed(1))
}

/** Returns "40 min" below one hour and "1.5 h" from there. */
export function formatDuration (minutes) {
  return minutes < 60 ? `${minutes} min` : `${formatHours(minutes / 60)} h`
}

export function formatPrice ({ amount, currency }) {
  return amount.toLocaleString('en-GB', { style: 'currency', currency })
}

export function formatDate (time) {
  return dayjs(time).format('D MMM YYYY')
}

export function formatTime (time) {
  return dayjs(time).format('HH:mm')
}

/** Returns "Today", "Yesterday" or the date of `time`. */
export function formatDay ({ time, now }) {
  const today = dayjs(now)
  if (today.isSame(time, 'day')) return 'Today'
  if (today.subtract(1, 'day').isSame(time, 'day')) return 'Yesterday'
  return formatDate(time)
}

/** Joins the non-empty `values` with a middle dot. */
export function joinDetails (values) {
  return values.filter(Boolean).join(' · ')
}
