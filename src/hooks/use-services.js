import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** Returns the entry point's services, with the `musicBrainz` client that is built on them. */
export function useServices () {
  return useContext(ServicesContext)
}
