import { z } from 'zod'

const BARCODE_MESSAGE = 'A barcode has 8 to 14 digits'

function removeSeparators (barcode) {
  return barcode.replace(/[\s-]/g, '')
}

/** Accepts spaces and hyphens, and outputs the digits. */
export const barcodeSchema = z
  .string(BARCODE_MESSAGE)
  .overwrite(removeSeparators)
  .regex(/^\d{8,14}$/, BARCODE_MESSAGE)

/** Returns a key that is equal for barcodes that differ only in separators or leading zeros. */
export function getBarcodeKey (barcode) {
  return removeSeparators(barcode).replace(/^0+/, '')
}
