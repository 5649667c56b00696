import { useEffect, useState } from 'react'

/**
 * Returns `value` as it was before the latest paint. For FlashList's props, where React's
 * `useDeferredValue` is unsafe: FlashList mutates its layout while rendering, so after an
 * interrupted render it reads items that the committed data does not have.
 */
export function useDelayedValue (value) {
  const [delayedValue, setDelayedValue] = useState(value)

  useEffect(() => {
    let timer
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setDelayedValue(value), 0)
    })
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [value])

  return delayedValue
}
