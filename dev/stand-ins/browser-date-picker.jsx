import dayjs from 'dayjs'

/** The browser's date or time input, in place of the system picker. */
export function BrowserDatePicker ({ mode, value, maximumDate, onChange }) {
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') }

  function handleChange ({ target }) {
    if (!target.validity.valid) return
    const { date, time } = { ...parts, [mode]: target.value }
    onChange(new Date(`${date}T${time}`))
  }

  return (
    <input
      autoFocus
      required
      className='date-picker'
      aria-label={`Pick a ${mode}`}
      type={mode}
      defaultValue={parts[mode]}
      max={mode === 'date' ? dayjs(maximumDate).format('YYYY-MM-DD') : undefined}
      onChange={handleChange}
    />
  )
}
