import { createSlice } from '@reduxjs/toolkit'

import { hydrateState } from './shared-actions.js'

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { isPro: false, productId: null, expiresAt: null, checkedAt: null },
  reducers: {
    setEntitlement: (state, { payload: entitlement }) => entitlement
  },
  extraReducers: (builder) => {
    builder.addCase(hydrateState, (state, { payload }) => payload.entitlement ?? state)
  }
})

export const selectEntitlement = (state) => state.entitlement
export const selectIsPro = (state) => state.entitlement.isPro

/** Google Play sometimes returns no purchases for a subscriber, so a downgrade is queried twice. */
const cacheEntitlement = (reportedEntitlement) => async (dispatch, getState, { billing }) => {
  const isDowngrade = selectIsPro(getState()) && !reportedEntitlement.isPro
  const entitlement = isDowngrade ? await billing.getEntitlement() : reportedEntitlement
  const checkedAt = new Date().toISOString()
  dispatch(entitlementSlice.actions.setEntitlement({ ...entitlement, checkedAt }))
}

export const refreshEntitlement = () => async (dispatch, getState, { billing }) => {
  try {
    await dispatch(cacheEntitlement(await billing.getEntitlement()))
  } catch {
    // The app store is unreachable: the cached entitlement applies until the next check.
  }
}

/** Resolves to 'subscribed', 'unconfirmed', 'pending', 'cancelled', 'refused' or 'unreachable'. */
export const purchasePlan = (productId) => async (dispatch, getState, { billing }) => {
  try {
    const { status } = await billing.purchase(productId)
    if (status !== 'purchased') return status
    await dispatch(refreshEntitlement())
    return selectIsPro(getState()) ? 'subscribed' : 'unconfirmed'
  } catch {
    return 'unreachable'
  }
}

/** Resolves to 'subscribed', 'nothingToRestore' or 'unreachable'. */
export const restorePurchases = () => async (dispatch, getState, { billing }) => {
  try {
    await dispatch(cacheEntitlement(await billing.restore()))
    return selectIsPro(getState()) ? 'subscribed' : 'nothingToRestore'
  } catch {
    return 'unreachable'
  }
}
