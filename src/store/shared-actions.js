// Actions that several slices handle.

import { createAction, isAnyOf } from '@reduxjs/toolkit'

/** Payload: `{ recordDocuments, styluses, wantItems, settings }`. Null `settings` changes none. */
export const mergeCollection = createAction('collection/mergeCollection')

/** Payload: that of `mergeCollection`, with `entitlement` and `unreadableCount`. */
export const hydrateState = createAction('collection/hydrateState')

export const isCollectionAction = isAnyOf(mergeCollection, hydrateState)
