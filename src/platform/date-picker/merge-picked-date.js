/** Returns a copy of `value` whose date or time, according to `mode`, is that of `pickedDate`. */
export function mergePickedDate ({ mode, value, pickedDate }) {
  const mergedDate = new Date(value)
  if (mode === 'date') {
    mergedDate.setFullYear(pickedDate.getFullYear(), pickedDate.getMonth(), pickedDate.getDate())
  } else {
    mergedDate.setHours(pickedDate.getHours(), pickedDate.getMinutes(), 0, 0)
  }
  return mergedDate
}
