import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import { mergePickedDate } from './merge-picked-date.js'

/**
 * Opens the system dialog on mount. Calls `onChange` if the user confirms, and then `onClose`.
 * The library's component is not used, because it reopens the dialog when a callback changes.
 */
export function DatePicker ({ mode, value, maximumDate, onChange, onClose }) {
  const closePicker = useEffectEvent(() => onClose())

  const confirmDate = useEffectEvent((event, pickedDate) => {
    onChange(mergePickedDate({ mode, value, pickedDate }))
    onClose()
  })

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: confirmDate,
      onDismiss: closePicker,
      onError: closePicker
    })
  })

  useEffect(() => {
    openDialog()
    return () => {
      DateTimePickerAndroid.dismiss(mode)
    }
  }, [mode])

  return null
}
