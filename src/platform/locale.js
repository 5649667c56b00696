import { getCurrencies } from 'react-native-localize'

/** Returns the ISO 4217 code of the device region. The library's list is never empty. */
function getCurrencyCode () {
  return getCurrencies()[0]
}

export const locale = { getCurrencyCode }
