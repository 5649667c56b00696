import { screen, within } from '@testing-library/react-native'

import {
  doublePressControl,
  fillFields,
  pressControls,
  saveForm,
  sendEvent
} from '#test/support/app/actions.js'
import { buildPlays } from '#test/support/app/collections.js'
import {
  getControl,
  getFieldError,
  getFocusedLabel,
  getShelfTitles,
  getStoredValues
} from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument } from '#test/support/builders.js'

const REQUIRED_FIELDS = { Title: 'Kind of Blue', Artist: 'Miles Davis' }

async function pressGrade ({ label, gradeName }) {
  const gradeControl = within(screen.getByLabelText(label)).getByRole('radio', { name: gradeName })
  await sendEvent(gradeControl, 'press')
}

describe('a new record', () => {
  let app

  beforeEach(async () => {
    app = await renderApp()
    await pressControls('Add by hand')
  })

  test.each([
    ['a blank title', 'Title', '   ', 'Enter a title'],
    ['a 201-character title', 'Title', 'a'.repeat(201), 'Use 200 characters or fewer'],
    ['an empty artist', 'Artist', '', 'Enter an artist'],
    ['a year before 1900', 'Year', '1899', 'Enter a year from 1900 to 2027'],
    ['a year after the next', 'Year', '2028', 'Enter a year from 1900 to 2027'],
    ['a 7-digit barcode', 'Barcode', '1234567', 'A barcode has 8 to 14 digits'],
    ['121 minutes', 'Minutes per play', '121', 'Enter whole minutes from 1 to 120'],
    ['a 501-character label', 'Label', 'a'.repeat(501), 'Use 500 characters or fewer'],
    ['a 2,001-character matrix', 'Matrix', 'a'.repeat(2001), 'Use 2,000 characters or fewer'],
    ['10,001 characters of notes', 'Notes', 'a'.repeat(10_001), 'Use 10,000 characters or fewer']
  ])('refuses %s under its field and keeps the text', async (name, label, text, message) => {
    await saveForm({ ...REQUIRED_FIELDS, [label]: text })

    expect(getFieldError(label)).toHaveTextContent(message)
    expect(screen.getByLabelText(label)).toHaveProp('value', text)
    expect(getStoredValues(app.storage, 'record:')).toEqual([])
  })

  test('focuses the first invalid field', async () => {
    await saveForm({ Title: 'Kind of Blue', Year: '1899' })

    expect(getFocusedLabel()).toBe('Artist')
  })

  test("moves to the next field on the keyboard's Next key", async () => {
    await sendEvent(screen.getByLabelText('Artist'), 'submitEditing')

    expect(getFocusedLabel()).toBe('Year')
  })

  test('clears an error when its field is corrected', async () => {
    await pressControls('Save')
    await fillFields({ Title: 'Kind of Blue' })

    expect(getFieldError('Title')).toBeNull()
  })

  test('stores every field', async () => {
    await pressGrade({ label: 'Media grade', gradeName: 'Very Good Plus' })
    await pressGrade({ label: 'Sleeve grade', gradeName: 'No sleeve' })
    await saveForm({
      ...REQUIRED_FIELDS,
      Year: '1959',
      Label: 'Columbia',
      'Catalogue number': 'CL 1355',
      Barcode: '0 74646-49351 9',
      Matrix: 'XLP47324-1D',
      Format: 'LP, Mono',
      'Minutes per play': '46',
      Location: 'Hall',
      Notes: 'Six-eye label'
    })

    expect(getStoredValues(app.storage, 'record:')[0].record).toMatchObject({
      title: 'Kind of Blue',
      artist: 'Miles Davis',
      year: 1959,
      label: 'Columbia',
      catalogNumber: 'CL 1355',
      barcode: '074646493519',
      matrix: 'XLP47324-1D',
      mediaGrade: 'VG+',
      sleeveGrade: 'None',
      format: 'LP, Mono',
      minutesPerPlay: 46,
      location: 'Hall',
      notes: 'Six-eye label'
    })
  })

  test('explains the chosen grade', async () => {
    await pressGrade({ label: 'Media grade', gradeName: 'Very Good Plus' })

    expect(screen.getByText('Very Good Plus. Light marks, plays well.')).toBeOnTheScreen()
  })

  test('clears a grade on a second tap', async () => {
    await pressControls('Generic', 'Generic')

    expect(getControl('Generic')).not.toBeChecked()
  })

  test('fills Format from a shortcut', async () => {
    await pressControls('2×LP')

    expect(screen.getByLabelText('Format')).toHaveDisplayValue('2×LP')
  })

  test('is added once when Save is double-tapped', async () => {
    await fillFields(REQUIRED_FIELDS)
    await doublePressControl('Save')

    expect(getStoredValues(app.storage, 'record:')).toHaveLength(1)
  })

  test('keeps the text when the discard question is declined', async () => {
    await fillFields({ Title: 'Kind of' })
    await pressControls('Close', 'Keep editing')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kind of')
  })

  test('is not added when the changes are discarded', async () => {
    await fillFields(REQUIRED_FIELDS)
    await pressControls('Close', 'Discard')

    expect(screen.getByText('Your shelf is empty')).toBeOnTheScreen()
  })

  test('closes without a question when nothing was entered', async () => {
    await pressControls('Close')

    expect(screen.getByText('Your shelf is empty')).toBeOnTheScreen()
  })
})

describe('an edited record', () => {
  const recordDocument = buildRecordDocument({
    year: 1974,
    label: 'Northlight',
    barcode: '012345678905',
    musicbrainzReleaseId: 'f0000000-0000-4000-8000-000000000001',
    plays: buildPlays(1)
  })
  let app

  beforeEach(async () => {
    app = await renderApp({ recordDocuments: [recordDocument] })
    await pressControls('Low Tide', 'Edit')
  })

  test('changes only the edited fields and its update time', async () => {
    await saveForm({ Title: 'High Tide', Label: '' })

    const updatedAt = expect.stringMatching(/^2026-06-15T11:00/)
    const record = { ...recordDocument.record, title: 'High Tide', label: null, updatedAt }
    expect(getStoredValues(app.storage, 'record:')).toEqual([{ ...recordDocument, record }])
  })

  test('shows its change on the Shelf', async () => {
    await saveForm({ Title: 'High Tide' })
    await pressControls('Back')

    expect(getShelfTitles()).toEqual(['High Tide'])
  })

  test('closes without a question when a change was reverted', async () => {
    await fillFields({ Year: '197' })
    await fillFields({ Year: '1974' })
    await pressControls('Close')

    expect(getControl('Log play')).toBeOnTheScreen()
  })

  test('is not a duplicate of itself', () => {
    expect(screen.queryByText('Already on your shelf.')).not.toBeOnTheScreen()
  })
})
