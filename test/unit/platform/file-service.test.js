import { exists, readFile, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs'
import { pick, releaseSecureAccess } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import Share from 'react-native-share'

import { fileService } from '#src/platform/file-service.js'

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn()
}))
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  releaseSecureAccess: jest.fn()
}))
jest.mock('react-native-share', () => ({ open: jest.fn() }))

afterEach(() => {
  jest.resetAllMocks()
  jest.restoreAllMocks()
})

describe('shareFiles', () => {
  const CSV_EXPORT = {
    files: [
      { name: 'my records.csv', content: 'Björk' },
      { name: 'plays.csv', content: '40' }
    ],
    mimeType: 'text/csv'
  }

  beforeEach(() => {
    Share.open.mockResolvedValue({ success: true })
  })

  test('writes each file to the cache as UTF-8', async () => {
    await fileService.shareFiles(CSV_EXPORT)
    expect(writeFile.mock.calls).toEqual([
      ['/cache/exports/my records.csv', 'Björk', 'utf8'],
      ['/cache/exports/plays.csv', '40', 'utf8']
    ])
  })

  test('opens one share sheet with every file URL', async () => {
    await fileService.shareFiles(CSV_EXPORT)
    expect(Share.open).toHaveBeenCalledWith({
      urls: ['file:///cache/exports/my%20records.csv', 'file:///cache/exports/plays.csv'],
      type: 'text/csv',
      failOnCancel: false
    })
  })

  test('deletes the previous export', async () => {
    exists.mockResolvedValue(true)
    await fileService.shareFiles(CSV_EXPORT)
    expect(unlink.mock.calls).toEqual([['/cache/exports']])
  })

  test('keeps the new export for the receiving app', async () => {
    exists.mockResolvedValue(false)
    await fileService.shareFiles(CSV_EXPORT)
    expect(unlink).not.toHaveBeenCalled()
  })

  test.each([
    { platform: 'ios', success: true, expected: 'shared' },
    { platform: 'ios', success: false, expected: 'cancelled' },
    { platform: 'android', success: false, expected: 'unknown' }
  ])('resolves $expected on $platform when success is $success', async (testCase) => {
    jest.replaceProperty(Platform, 'OS', testCase.platform)
    Share.open.mockResolvedValue({ success: testCase.success })
    expect(await fileService.shareFiles(CSV_EXPORT)).toBe(testCase.expected)
  })

  test('rejects without opening the share sheet when a write fails', async () => {
    writeFile.mockRejectedValue(new Error('ENOSPC'))
    await expect(fileService.shareFiles(CSV_EXPORT)).rejects.toThrow('ENOSPC')
    expect(Share.open).not.toHaveBeenCalled()
  })
})

describe('pickFile', () => {
  function pickDocument (fields) {
    pick.mockResolvedValue([{ uri: 'file:///shelf.csv', name: 'shelf.csv', size: 3, ...fields }])
    return fileService.pickFile()
  }

  beforeEach(() => {
    readFile.mockResolvedValue('/wBB')
    stat.mockResolvedValue({ size: 2048 })
  })

  test('opens the original document instead of a copy', async () => {
    await pickDocument()
    expect(pick).toHaveBeenCalledWith({ mode: 'open' })
  })

  test('returns the name and size without reading the file', async () => {
    expect(await pickDocument()).toMatchObject({ name: 'shelf.csv', size: 3 })
    expect(readFile).not.toHaveBeenCalled()
  })

  test('preserves bytes that are not valid UTF-8', async () => {
    const file = await pickDocument()
    expect(await file.readBytes()).toEqual(Uint8Array.of(0xff, 0x00, 0x41))
  })

  test.each([
    { uri: 'file:///My%20Shelf%20%231.csv', expected: 'file:///My Shelf #1.csv' },
    { uri: 'content://downloads/msf%3A42', expected: 'content://downloads/msf%3A42' }
  ])('reads $uri from $expected', async ({ uri, expected }) => {
    const file = await pickDocument({ uri })
    await file.readBytes()
    expect(readFile).toHaveBeenCalledWith(expected, 'base64')
  })

  test('releases access to the document after a failed read', async () => {
    readFile.mockRejectedValue(new Error('ENOENT'))
    const file = await pickDocument()
    await expect(file.readBytes()).rejects.toThrow('ENOENT')
    expect(releaseSecureAccess).toHaveBeenCalledWith(['file:///shelf.csv'])
  })

  test('measures a document whose provider reports no size', async () => {
    expect(await pickDocument({ size: null })).toMatchObject({ size: 2048 })
  })

  test('deletes the copy that it measured', async () => {
    await pickDocument({ size: null })
    expect(unlink.mock.calls).toEqual([['/cache/picked-file']])
  })

  test('resolves null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })
    expect(await fileService.pickFile()).toBeNull()
  })

  test('rejects when the picker fails', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' })
    await expect(fileService.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' })
  })
})
