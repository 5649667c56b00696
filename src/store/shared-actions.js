// Actions that several slices handle.

import { createAction } from '@reduxjs/toolkit'

/** Payload: `{ slices, unreadableCount }`, as `readState` returns them. */
export const hydrateState = createAction('collection/hydrateState')

/** Payload: `{ recordDocuments, styluses, wantItems, settings }`. Null `settings` changes none. */
export const mergeCollection = createAction('collection/mergeCollection')
