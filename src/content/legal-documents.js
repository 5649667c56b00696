import { FREE_LIMITS } from '#src/domain/tier-limits.js'
import { STORE_NAME } from './subscription-text.js'

const TERMS = {
  title: 'Terms',
  sections: [
    {
      title: 'Free plan',
      text: `Sidecount is free for up to ${FREE_LIMITS.records} records and ` +
        `${FREE_LIMITS.wantItems} wants. You do not need a subscription to use it.`
    },
    {
      title: 'Sidecount Pro',
      text: `Pro is a monthly or yearly subscription, charged by ${STORE_NAME} at the price ` +
        'shown before you confirm. It renews automatically unless you cancel at least 24 hours ' +
        'before the period ends. A free trial becomes a paid subscription in the same way.'
    },
    {
      title: 'Cancelling',
      text: `Cancel at any time under Subscriptions in ${STORE_NAME}, which also handles ` +
        'refunds. Deleting the app does not cancel. When Pro ends, you can still see, edit, play ' +
        'and export everything you saved.'
    },
    {
      title: 'Estimates',
      text: 'Stylus wear and cleaning figures are estimates from the plays you log. They do not ' +
        'measure a stylus or a record, so check your equipment as its maker advises.'
    },
    {
      title: 'Your data',
      text: 'What you enter belongs to you. We hold no copy and cannot recover it, so export a ' +
        'backup from time to time.'
    }
  ]
}

const PRIVACY = {
  title: 'Privacy',
  sections: [
    {
      title: 'On this phone',
      text: 'Your records, plays, cleans, styluses and wants are stored only on this phone. ' +
        'Sidecount has no account, server, analytics, tracking or ads.'
    },
    {
      title: 'Lookups',
      text: 'When you look up a record, the barcode or search words and the release you pick go ' +
        'to MusicBrainz, which also sees your internet address. Nothing from your shelf is sent.'
    },
    {
      title: 'Camera',
      text: 'Barcodes are read on the phone. No picture is kept or sent.'
    },
    {
      title: 'Subscription',
      text: `Payments are handled by ${STORE_NAME}. Sidecount learns only which plan you have.`
    },
    {
      title: 'Backups',
      text: 'Cloud backups of this phone leave out your collection. An export goes only where ' +
        'you share it. Deleting the app deletes everything in it.'
    }
  ]
}

export const LEGAL_DOCUMENTS = { terms: TERMS, privacy: PRIVACY }
