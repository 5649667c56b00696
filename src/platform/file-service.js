import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile
} from '@dr.pogodin/react-native-fs'
import { errorCodes, pick, releaseSecureAccess } from '@react-native-documents/picker'
import { toByteArray } from 'base64-js'
import { Platform } from 'react-native'
import Share from 'react-native-share'

// On Android, the share library can expose only files under the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`
const TEMPORARY_COPY_PATH = `${CachesDirectoryPath}/picked-file`

// The receiving app can read a file after the share sheet closes, so each export is deleted by
// the next one.
async function resetExportDirectory () {
  if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY)
  await mkdir(EXPORT_DIRECTORY)
}

async function writeExportFile ({ name, content }) {
  const path = `${EXPORT_DIRECTORY}/${name}`
  await writeFile(path, content, 'utf8')
  return encodeURI(`file://${path}`)
}

/** Opens the share sheet with `files`. Resolves to 'shared', 'cancelled' or 'unknown'. */
async function shareFiles ({ files, mimeType }) {
  await resetExportDirectory()
  const urls = await Promise.all(files.map(writeExportFile))
  const { success } = await Share.open({ urls, type: mimeType, failOnCancel: false })
  if (success) return 'shared'
  // On Android, `success` is the receiving app's activity result. Most apps set none, so a
  // completed share is indistinguishable from a cancelled one.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled'
}

async function pickDocument () {
  try {
    // Mode 'open' reads the original file; the default mode copies it on iOS. There is no type
    // filter, because Android providers report CSV files under many MIME types.
    const [pickedDocument] = await pick({ mode: 'open' })
    return pickedDocument
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

/** Returns the byte count of a document whose provider reports no size. */
async function measureFileSize (path) {
  await copyFile(path, TEMPORARY_COPY_PATH)
  const { size } = await stat(TEMPORARY_COPY_PATH)
  await unlink(TEMPORARY_COPY_PATH)
  return size
}

/** Resolves `{ name, size, readBytes }`, or null when cancelled. Call `readBytes` at most once. */
async function pickFile () {
  const pickedDocument = await pickDocument()
  if (pickedDocument === null) return null

  const { uri, name, size } = pickedDocument
  // The file system library expects a decoded file URL, but an unchanged content URI.
  const path = uri.startsWith('file://') ? decodeURIComponent(uri) : uri

  async function readBytes () {
    try {
      return toByteArray(await readFile(path, 'base64'))
    } finally {
      await releaseSecureAccess([uri])
    }
  }

  return { name: name ?? '', size: size ?? (await measureFileSize(path)), readBytes }
}

export const fileService = { shareFiles, pickFile }
