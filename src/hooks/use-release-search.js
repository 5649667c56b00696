import { useEffect, useState } from 'react'

import { OfflineError } from '#src/musicbrainz/client.js'
import { rankReleases } from '#src/musicbrainz/release-mapping.js'
import { useServices } from './use-services.js'

const INITIAL_SEARCH = { status: 'loading', releases: [], totalCount: 0 }

/**
 * Searches MusicBrainz for `criteria` and cancels the request on unmount. `status` describes the
 * latest request: 'loading', 'loaded', 'offline' or 'failed'. `loadNextPage` also retries.
 */
export function useReleaseSearch (criteria) {
  const { musicBrainz } = useServices()
  const [{ status, releases, totalCount }, setSearch] = useState(INITIAL_SEARCH)

  useEffect(() => {
    if (status !== 'loading') return
    const controller = new AbortController()
    const { signal } = controller

    function updateSearch (changes) {
      if (!signal.aborted) setSearch((search) => ({ ...search, ...changes }))
    }

    musicBrainz.searchReleases({ criteria, offset: releases.length, signal }).then(
      (page) => updateSearch({
        status: 'loaded',
        releases: [...releases, ...page.releases],
        totalCount: page.totalCount
      }),
      (error) => updateSearch({ status: error instanceof OfflineError ? 'offline' : 'failed' })
    )
    return () => controller.abort()
  }, [criteria, musicBrainz, releases, status])

  return {
    status,
    totalCount,
    releases: rankReleases(releases),
    hasNextPage: releases.length < totalCount,
    loadNextPage: () => setSearch((search) => ({ ...search, status: 'loading' }))
  }
}
