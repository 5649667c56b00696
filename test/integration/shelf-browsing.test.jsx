import { screen } from '@testing-library/react-native'

import { fillFields, pressControls, saveForm } from '#test/support/app/actions.js'
import { getControl, getShelfTitles } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument } from '#test/support/builders.js'

const RECORD_DOCUMENTS = [
  buildRecordDocument({
    title: 'Kind of Blue',
    artist: 'Miles Davis',
    year: 1959,
    label: 'Columbia',
    catalogNumber: 'CL 1355',
    format: 'LP',
    mediaGrade: 'VG+',
    createdAt: '2025-02-01T12:00:00.000Z',
    plays: [{ playedAt: '2026-06-01T19:00:00.000Z' }]
  }),
  buildRecordDocument({
    title: 'Homogenic',
    artist: 'Björk',
    year: 1997,
    matrix: 'TPLP71-A1',
    format: '2×LP',
    location: 'Hall',
    createdAt: '2025-03-01T12:00:00.000Z'
  }),
  buildRecordDocument({
    title: 'Yesterday',
    artist: 'The Beatles',
    format: '7"',
    createdAt: '2025-01-01T12:00:00.000Z',
    plays: [{ playedAt: '2025-04-01T19:00:00.000Z' }]
  })
]

let app

beforeEach(async () => {
  app = await renderApp({ recordDocuments: RECORD_DOCUMENTS })
})

describe('search', () => {
  test.each([
    ['an artist without case or accents', 'BJORK', 'Homogenic'],
    ['words from a title and a label', 'columbia blue', 'Kind of Blue'],
    ['a catalogue number without its space', 'cl1355', 'Kind of Blue'],
    ['a matrix', 'tplp71', 'Homogenic']
  ])('matches %s', async (name, query, expectedTitle) => {
    await fillFields({ 'Search your shelf': query })

    expect(getShelfTitles()).toEqual([expectedTitle])
  })

  test('says when no record has every word', async () => {
    await fillFields({ 'Search your shelf': 'blue beatles' })

    expect(screen.getByText('No records match')).toBeOnTheScreen()
  })

  test.each(['Clear search', 'Show all records'])('is reset by %s', async (controlName) => {
    await fillFields({ 'Search your shelf': 'zappa' })
    await pressControls(controlName)

    expect(getShelfTitles()).toHaveLength(3)
  })

  test('does not hide a record that is added afterwards', async () => {
    await fillFields({ 'Search your shelf': 'blue' })
    await pressControls('Add', 'Enter by hand')
    await saveForm({ Title: 'Dummy', Artist: 'Portishead' })
    await pressControls('Back')

    expect(getShelfTitles()).toContain('Dummy')
  })
})

describe('sorting', () => {
  test.each([
    ['Artist', ['Yesterday', 'Homogenic', 'Kind of Blue']],
    ['Title', ['Homogenic', 'Kind of Blue', 'Yesterday']],
    ['Year', ['Kind of Blue', 'Homogenic', 'Yesterday']],
    ['Recently added', ['Homogenic', 'Kind of Blue', 'Yesterday']],
    ['Recently played', ['Kind of Blue', 'Yesterday', 'Homogenic']]
  ])('by %s gives %j', async (sortLabel, expectedTitles) => {
    await pressControls(/^Sort by/, sortLabel)

    expect(getShelfTitles()).toEqual(expectedTitles)
  })

  test('by Recently played moves a record first when it is played', async () => {
    await pressControls(/^Sort by/, 'Recently played', 'Homogenic', 'Log play', 'Back')

    expect(getShelfTitles()).toEqual(['Homogenic', 'Kind of Blue', 'Yesterday'])
  })
})

describe('a restart', () => {
  test('keeps the sort', async () => {
    await pressControls(/^Sort by/, 'Year')
    await app.restartApp()

    expect(getShelfTitles()).toEqual(['Kind of Blue', 'Homogenic', 'Yesterday'])
  })

  test('keeps the list view', async () => {
    await pressControls('Show as list')
    await app.restartApp()

    expect(getControl('Log play of Homogenic')).toBeOnTheScreen()
  })
})

describe('filters', () => {
  test.each([
    ['Never played', 'Show 1 record', ['Homogenic']],
    ['Not played in a year', 'Show 2 records', ['Yesterday', 'Homogenic']],
    ['LP', 'Show 2 records', ['Homogenic', 'Kind of Blue']],
    ['VG+', 'Show 1 record', ['Kind of Blue']],
    ['1950s', 'Show 1 record', ['Kind of Blue']],
    ['Hall', 'Show 1 record', ['Homogenic']]
  ])('%s offers "%s" and leaves %j', async (filterLabel, buttonLabel, expectedTitles) => {
    await pressControls('Filter', filterLabel, buttonLabel)

    expect(getShelfTitles()).toEqual(expectedTitles)
  })

  test('combine with the search and show the match count', async () => {
    await pressControls('Filter', 'LP', 'Show 2 records')
    await fillFields({ 'Search your shelf': 'les' })

    expect(getShelfTitles()).toEqual(['Kind of Blue'])
    expect(screen.getByText('1 record found')).toBeOnTheScreen()
  })

  test('are all removed by Clear', async () => {
    await pressControls('Filter', 'LP', 'Hall', 'Clear')

    expect(getControl('Show 3 records')).toBeOnTheScreen()
  })
})
