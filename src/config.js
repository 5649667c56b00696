export const APP_NAME = 'Sidecount'

/** Must equal `version` in package.json and in both native projects. */
export const APP_VERSION = '1.0.0'

/** A URL or email address for the MusicBrainz User-Agent. The owner sets it before release. */
export const MUSICBRAINZ_CONTACT = null

/** Subscription product ids, identical in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  monthly: 'sidecount.pro.monthly',
  yearly: 'sidecount.pro.yearly'
}
