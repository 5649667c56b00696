import { fireEvent, screen } from '@testing-library/react-native'

import { runAndSettle } from './device.js'
import { getControl } from './queries.js'

export async function sendEvent (element, eventName, ...eventArguments) {
  await runAndSettle(() => fireEvent(element, eventName, ...eventArguments))
}

/** Presses the control with each of `names`, in order. */
export async function pressControls (...names) {
  for (const name of names) await sendEvent(getControl(name), 'press')
}

/** Presses twice before the first press has rendered. */
export async function doublePressControl (name) {
  const control = getControl(name)
  await runAndSettle(() => {
    fireEvent.press(control)
    fireEvent.press(control)
  })
}

/** Replaces the text of each input whose label is a key of `textByLabel`. */
export async function fillFields (textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await sendEvent(screen.getByLabelText(label), 'changeText', text)
  }
}

export async function saveForm (textByLabel) {
  await fillFields(textByLabel)
  await pressControls('Save')
}

/** Opens the system picker from the control `name`, and picks the local time `dateTime`. */
export async function pickDate (name, dateTime) {
  await pressControls(name)
  await sendEvent(screen.getByTestId('date-picker'), 'change', new Date(dateTime))
}

/** Starts on the Shelf. */
export async function lookUpBarcode (barcode) {
  await pressControls('Add', 'Type barcode')
  await fillFields({ Barcode: barcode })
  await pressControls('Look up')
}

/** Starts on any tab. `content` is text or a Buffer. */
export async function chooseImportFile ({ fileService, name, content }) {
  const bytes = Uint8Array.from(Buffer.from(content))
  const file = { name, size: bytes.length, readBytes: async () => bytes }
  fileService.pickFile.mockResolvedValueOnce(file)
  await pressControls('Settings', 'Import', 'Choose a file')
}
