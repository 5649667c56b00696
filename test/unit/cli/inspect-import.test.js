import { spawnSync } from 'node:child_process'

function inspectFixture (path) {
  const commandArguments = ['cli/inspect-import.js', `test/fixtures/${path}`]
  return spawnSync(process.execPath, commandArguments, { encoding: 'utf8' })
}

test('prints the records and the skipped rows of a file', () => {
  const { stdout } = inspectFixture('import/spreadsheet-unquoted-comma.csv')
  expect(JSON.parse(stdout)).toMatchObject({
    records: [{ title: 'Low Tide' }, { title: '1999' }],
    wantItems: [],
    skippedRows: [{ rowNumber: 3, reason: 'extraCells' }]
  })
})

test('prints createdAt only for a row that gives it', () => {
  const { records } = JSON.parse(inspectFixture('import/discogs.csv').stdout)
  expect(records.filter((record) => 'createdAt' in record)).toMatchObject([{ title: 'Low Tide' }])
})

test.each([
  ['import/expected.json', 'not a Sidecount backup'],
  ['import/no-header.csv', 'title and artist columns'],
  ['backup-v1.json', 'expected a CSV file']
])('exits 1 with a message on stderr for %s', (path, message) => {
  expect(inspectFixture(path))
    .toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(message) })
})
