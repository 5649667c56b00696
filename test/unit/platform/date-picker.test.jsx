import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'

import { DatePicker as AndroidDatePicker } from '#src/platform/date-picker/date-picker.android.jsx'
import { DatePicker as IosDatePicker } from '#src/platform/date-picker/date-picker.ios.jsx'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}))

const PICKED_DATE = new Date('2026-06-15T08:05:00')

const props = {
  mode: 'date',
  value: new Date('2026-12-31T21:30:45'),
  maximumDate: new Date('2027-01-09T12:00:00'),
  onChange: jest.fn(),
  onClose: jest.fn()
}

function getPickerProps () {
  return DateTimePicker.mock.lastCall[0]
}

function getDialogOptions () {
  return DateTimePickerAndroid.open.mock.lastCall[0]
}

beforeEach(() => {
  jest.clearAllMocks()
})

describe.each([
  { platform: 'iOS', DatePicker: IosDatePicker, getOptions: getPickerProps },
  { platform: 'Android', DatePicker: AndroidDatePicker, getOptions: getDialogOptions }
])('$platform value', ({ DatePicker, getOptions }) => {
  test('passes mode, value and maximumDate to the system picker', () => {
    render(<DatePicker {...props} />)
    expect(getOptions()).toMatchObject({
      mode: 'date',
      value: new Date('2026-12-31T21:30:45'),
      maximumDate: new Date('2027-01-09T12:00:00')
    })
  })

  test.each([
    { mode: 'date', expected: '2026-06-15T21:30:45' },
    { mode: 'time', expected: '2026-12-31T08:05:00' }
  ])('changes only the $mode', ({ mode, expected }) => {
    render(<DatePicker {...props} mode={mode} />)
    getOptions().onValueChange({}, PICKED_DATE)
    expect(props.onChange.mock.calls).toEqual([[new Date(expected)]])
  })
})

test('the iOS picker stays open after a change', () => {
  render(<IosDatePicker {...props} />)
  getPickerProps().onValueChange({}, PICKED_DATE)
  expect(props.onClose).not.toHaveBeenCalled()
})

describe('Android dialog', () => {
  beforeEach(() => {
    render(<AndroidDatePicker {...props} />)
  })

  test('shows 24-hour times', () => {
    expect(getDialogOptions().is24Hour).toBe(true)
  })

  test('closes when confirmed', () => {
    getDialogOptions().onValueChange({}, PICKED_DATE)
    expect(props.onClose).toHaveBeenCalledTimes(1)
  })

  test.each(['onDismiss', 'onError'])('closes without a change after %s', (callbackName) => {
    getDialogOptions()[callbackName]()
    expect(props.onClose).toHaveBeenCalledTimes(1)
    expect(props.onChange).not.toHaveBeenCalled()
  })

  test('does not reopen for new callbacks and dates', () => {
    screen.rerender(
      <AndroidDatePicker mode='date' value={new Date()} onChange={jest.fn()} onClose={jest.fn()} />
    )
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  test('calls the latest onChange', () => {
    const latestOnChange = jest.fn()
    screen.rerender(<AndroidDatePicker {...props} onChange={latestOnChange} />)
    getDialogOptions().onValueChange({}, PICKED_DATE)
    expect(latestOnChange).toHaveBeenCalledTimes(1)
  })

  test('is dismissed on unmount', () => {
    screen.unmount()
    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date']])
  })
})
