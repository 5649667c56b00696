import { BILLING_RESPONSES, SUBSCRIPTION_STATUSES } from '#dev/stand-ins/billing.js'
import { CAMERA_PERMISSIONS, CAMERA_RESPONSES } from '#dev/stand-ins/camera.jsx'
import { LOOKUP_RESPONSES } from '#dev/stand-ins/lookup.js'
import { STORAGE_RESPONSES } from '#dev/stand-ins/storage-faults.js'

/** The values of each URL parameter that selects a behaviour. The first is the default. */
export const PARAMETER_CHOICES = {
  subscriptionStatus: SUBSCRIPTION_STATUSES,
  billingResponse: BILLING_RESPONSES,
  lookupResponse: LOOKUP_RESPONSES,
  cameraPermission: CAMERA_PERMISSIONS,
  cameraResponse: CAMERA_RESPONSES,
  storageResponse: STORAGE_RESPONSES,
  fontScale: ['1', '2', '3.1']
}

export function readParameters () {
  const searchParams = new URLSearchParams(window.location.search)
  const choices = Object.entries(PARAMETER_CHOICES).map(
    ([name, [defaultValue]]) => [name, searchParams.get(name) ?? defaultValue]
  )
  return {
    ...Object.fromEntries(choices),
    recordCount: Number(searchParams.get('recordCount')),
    wantItemCount: Number(searchParams.get('wantItemCount'))
  }
}
