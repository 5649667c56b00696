import { ROUTES } from '#src/navigation/routes.js'

/** The wording and the tab of each import destination. */
export const DESTINATIONS = {
  records: { label: 'Shelf', name: 'shelf', noun: 'record', tabName: ROUTES.shelf },
  wantItems: { label: 'Wantlist', name: 'wantlist', noun: 'want', tabName: ROUTES.wantlist }
}
