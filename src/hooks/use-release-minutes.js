import { useEffect } from 'react'

import { useServices } from './use-services.js'

const FIELD_NAME = 'minutesPerPlay'

/** Fills `form`'s minutes per play from the track lengths of `releaseId`, if it is set. */
export function useReleaseMinutes ({ form, releaseId }) {
  const { musicBrainz } = useServices()
  const { watch, resetField } = form

  useEffect(() => {
    if (releaseId === undefined) return
    const controller = new AbortController()
    const { signal } = controller
    // The user's own value wins over a later response.
    const subscription = watch((values, { name }) => {
      if (name === FIELD_NAME) controller.abort()
    })

    async function fillMinutes () {
      // On any failure, the default minutes stay.
      const minutes = await musicBrainz.fetchVinylMinutes({ releaseId, signal }).catch(() => null)
      if (minutes !== null && !signal.aborted) resetField(FIELD_NAME, { defaultValue: minutes })
    }

    fillMinutes()
    return () => {
      subscription.unsubscribe()
      controller.abort()
    }
  }, [musicBrainz, releaseId, resetField, watch])
}
