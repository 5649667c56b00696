import dayjs from 'dayjs'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { Keyboard, StyleSheet } from 'react-native'

import { Icon } from '#src/components/common/icon.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { Columns } from '#src/components/layout/columns.jsx'
import { getCalendarDate } from '#src/domain/calendar.js'
import { formatDate, formatTime } from '#src/domain/display-format.js'
import { useServices } from '#src/hooks/use-services.js'
import { SPACING } from '#src/styles/spacing.js'
import { Field } from './field.jsx'
import { InputFrame } from './input.jsx'

const PICKER_MODES = {
  date: { iconName: 'calendar', formatValue: formatDate },
  time: { iconName: 'clock', formatValue: formatTime }
}

/** One button for each of `modes`, which opens the system picker. */
function PickerField ({ name, label, modes, serializeDate }) {
  const { DatePicker } = useServices()
  const { field, fieldState: { error } } = useController({ name })
  const [openMode, setOpenMode] = useState(null)

  function togglePicker (mode) {
    Keyboard.dismiss()
    setOpenMode(mode === openMode ? null : mode)
  }

  function renderButton (mode) {
    const { iconName, formatValue } = PICKER_MODES[mode]
    const text = formatValue(field.value)
    return (
      <Touchable
        key={mode}
        aria-label={`${label}, ${text}`}
        aria-expanded={mode === openMode}
        onPress={() => togglePicker(mode)}
      >
        <InputFrame isFocused={mode === openMode} hasError={Boolean(error)} style={styles.button}>
          <Text>{text}</Text>
          <Icon name={iconName} size={18} color='foregroundMuted' />
        </InputFrame>
      </Touchable>
    )
  }

  return (
    <Field label={label} error={error}>
      <Columns weights={[3, 2]}>{modes.map(renderButton)}</Columns>
      {openMode !== null && (
        <DatePicker
          key={openMode}
          mode={openMode}
          value={dayjs(field.value).toDate()}
          maximumDate={dayjs().endOf('day').toDate()}
          onChange={(date) => field.onChange(serializeDate(date))}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  )
}

/** Edits a `YYYY-MM-DD` form value. */
export function CalendarDateField ({ name, label }) {
  return <PickerField name={name} label={label} modes={['date']} serializeDate={getCalendarDate} />
}

/** Edits an ISO timestamp form value. */
export function TimestampField ({ name }) {
  return (
    <PickerField
      name={name}
      label='Date and time'
      modes={['date', 'time']}
      serializeDate={(date) => date.toISOString()}
    />
  )
}

const styles = StyleSheet.create({
  button: { justifyContent: 'space-between', padding: SPACING.md }
})
