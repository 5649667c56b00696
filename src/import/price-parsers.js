/** The currencies written with each symbol. The first applies unless the device uses another. */
const CURRENCIES_BY_SYMBOL = {
  R$: ['BRL'],
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'ARS', 'CLP', 'COP', 'SGD', 'HKD'],
  '£': ['GBP'],
  '€': ['EUR'],
  '¥': ['JPY', 'CNY'],
  kr: ['SEK', 'NOK', 'DKK', 'ISK'],
  'Fr.': ['CHF'],
  zł: ['PLN']
}

// Codes precede symbols, so that "CAD $20" is in CAD.
const CURRENCY_MARKERS = [
  ...Object.values(CURRENCIES_BY_SYMBOL).flat(),
  ...Object.keys(CURRENCIES_BY_SYMBOL)
]

// "1,200.50" or "1.200,50". Without decimals the separator is ambiguous, and the schema rejects it.
const GROUPED_AMOUNT_PATTERN = /^\d{1,3}(?:(?:,\d{3})+\.|(?:\.\d{3})+,)\d{1,2}$/
const GROUP_SEPARATOR_PATTERN = /[.,](?=\d{3})/g

/** Returns the ISO 4217 code for the currency code or symbol in `text`, or undefined. */
export function findCurrency ({ text, deviceCurrency }) {
  const marker = CURRENCY_MARKERS.find((candidate) => text.includes(candidate))
  const currencies = CURRENCIES_BY_SYMBOL[marker] ?? [marker]
  return currencies.includes(deviceCurrency) ? deviceCurrency : currencies[0]
}

/** Returns `cell` without its currency and its thousands separators. */
export function parseAmount (cell) {
  const amount = CURRENCY_MARKERS
    .reduce((text, marker) => text.replace(marker, ''), cell)
    .replace(/\s(?=\d{3}\b)/g, '')
    .trim()
  return GROUPED_AMOUNT_PATTERN.test(amount) ? amount.replace(GROUP_SEPARATOR_PATTERN, '') : amount
}
