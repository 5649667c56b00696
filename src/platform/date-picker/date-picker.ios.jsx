import DateTimePicker from '@react-native-community/datetimepicker'
import { StyleSheet } from 'react-native'

import { mergePickedDate } from './merge-picked-date.js'

// iOS has no 24-hour option. This locale selects 24-hour times and day-first dates.
const PICKER_LOCALE = 'en-GB'

/** Shows the system's wheels inline, and calls `onChange` on every change. */
export function DatePicker ({ mode, value, maximumDate, onChange }) {
  return (
    <DateTimePicker
      style={styles.picker}
      display='spinner'
      locale={PICKER_LOCALE}
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      onValueChange={(event, pickedDate) => onChange(mergePickedDate({ mode, value, pickedDate }))}
    />
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' }
})
