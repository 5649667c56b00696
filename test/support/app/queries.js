import { screen, within } from '@testing-library/react-native'
import { TextInput } from 'react-native'

const CONTROL_ROLE_PATTERN = /^(button|checkbox|link|radio|switch|tab)$/

/** `name` is the control's label or one of its texts. */
export function getControl (name) {
  return screen.getByRole(CONTROL_ROLE_PATTERN, { name })
}

/** Returns null where `getControl` throws. */
export function queryControl (name) {
  return screen.queryByRole(CONTROL_ROLE_PATTERN, { name })
}

export function getHeading (name) {
  return screen.getByRole('heading', { name })
}

/** Returns the alert in the smallest view with both the input `label` and its visible label. */
export function getFieldError (label) {
  let field = screen.getByLabelText(label)
  while (within(field).queryByText(label) === null) field = field.parent
  return within(field).queryByRole('alert')
}

/** Returns the text of each input in `labels`, by label. */
export function getFieldValues (labels) {
  const entries = labels.map((label) => [label, screen.getByLabelText(label).props.value])
  return Object.fromEntries(entries)
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex (element) {
  return element.props.index ?? getCellIndex(element.parent)
}

/** Returns the titles of the Shelf's mounted tiles or rows, which alone have custom actions. */
export function getShelfTitles () {
  return screen
    .getAllByRole('button')
    .filter(({ props }) => props.accessibilityActions !== undefined)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) => props.accessibilityLabel.split(', ')[0])
}

/** Returns the parsed values of the keys in `storage` that start with `keyPrefix`. */
export function getStoredValues (storage, keyPrefix) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, json]) => JSON.parse(json))
}

/** Returns the `{ name, content }` files of the latest share. */
export function getSharedFiles (fileService) {
  const [{ files }] = fileService.shareFiles.mock.lastCall
  return files
}

/** Returns the label of the input on which `focus` was last called. */
export function getFocusedLabel () {
  return TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']
}
