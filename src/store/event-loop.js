/** Lets pending renders and touches run before the next synchronous step. */
export function yieldToEventLoop () {
  return new Promise((resolve) => setTimeout(resolve, 0))
}
