import { useDeferredValue } from 'react'

/** Mounts `children` just after the first paint, so that a page starts to open without them. */
export function DeferredContent ({ children }) {
  const hasPainted = useDeferredValue(true, false)
  return hasPainted ? children : null
}
