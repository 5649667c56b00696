// The fake clock starts at 0, so every time here is in milliseconds since the test began.

import { createScriptedClient } from './scripted-client.js'

const UNAVAILABLE = { status: 503 }
const ANY_ERROR = expect.any(Error)
const NO_RELEASES = { releases: [], totalCount: 0 }

async function runSearch (responses) {
  const client = createScriptedClient({ responses })
  const outcome = client.startSearch()
  await jest.runAllTimersAsync()
  return { outcome, requests: client.requests, requestTimes: client.getRequestTimes() }
}

function createSignalAbortingAt (abortTime) {
  const controller = new AbortController()
  setTimeout(() => controller.abort(), abortTime)
  return controller.signal
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 })
})

describe('request spacing', () => {
  test('sends the requests of simultaneous callers one second apart', async () => {
    const client = createScriptedClient({})

    client.startSearch()
    client.startMinutesLookup()
    client.startSearch()
    await jest.runAllTimersAsync()

    expect(client.getRequestTimes()).toEqual([0, 1000, 2000])
  })

  test.each([
    [999, 1000],
    [1000, 1000],
    [1500, 1500]
  ])('sends a second request made at %i ms at %i ms', async (callTime, expectedTime) => {
    const client = createScriptedClient({})
    client.startSearch()
    await jest.advanceTimersByTimeAsync(callTime)

    client.startMinutesLookup()
    await jest.runAllTimersAsync()

    expect(client.getRequestTimes()).toEqual([0, expectedTime])
  })

  test('spaces a retry from the request of another caller', async () => {
    const client = createScriptedClient({ responses: [UNAVAILABLE] })

    client.startSearch()
    client.startMinutesLookup()
    await jest.runAllTimersAsync()

    expect(client.getRequestTimes()).toEqual([0, 1000, 2000])
  })
})

describe('the deadline', () => {
  test('accepts a response at 9,999 ms', async () => {
    const { outcome } = await runSearch([{ delayMs: 9999 }])

    expect(outcome).toEqual({ value: NO_RELEASES, settledAt: 9999 })
  })

  test.each([
    ['a slow response', [{ delayMs: 10_001 }]],
    ['two responses of 6 seconds each', [{ ...UNAVAILABLE, delayMs: 6000 }, { delayMs: 6000 }]],
    ['a Retry-After of 60 seconds', [{ ...UNAVAILABLE, headers: { 'retry-after': '60' } }]]
  ])('rejects at 10 seconds with %s', async (_, responses) => {
    const { outcome } = await runSearch(responses)

    expect(outcome).toEqual({ error: ANY_ERROR, settledAt: 10_000 })
  })

  test('aborts the request in flight', async () => {
    const { requests } = await runSearch([{ delayMs: 60_000 }])

    expect(requests[0].signal.aborted).toBe(true)
  })

  test('leaves no timer after a response', async () => {
    createScriptedClient({ responses: [{ delayMs: 100 }] }).startSearch()

    await jest.advanceTimersByTimeAsync(2000)

    expect(jest.getTimerCount()).toBe(0)
  })
})

describe('retries', () => {
  test('resolves when the attempt after two 503 responses succeeds', async () => {
    const { outcome } = await runSearch([UNAVAILABLE, UNAVAILABLE])

    expect(outcome.value).toEqual(NO_RELEASES)
  })

  test('retries a 503 twice, one second apart', async () => {
    const { requestTimes } = await runSearch([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE])

    expect(requestTimes).toEqual([0, 1000, 2000])
  })

  test('rejects after the third 503', async () => {
    const { outcome } = await runSearch([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE])

    expect(outcome.error.message).toBe('HTTP 503')
  })

  test.each([
    { status: 400 },
    { status: 403 },
    { status: 404 },
    { status: 500 },
    { isNetworkError: true }
  ])('rejects the response %j without a retry', async (response) => {
    const result = await runSearch([response])

    expect(result).toMatchObject({ outcome: { error: ANY_ERROR }, requestTimes: [0] })
  })
})

describe('cancellation', () => {
  test('rejects a request in flight at once', async () => {
    const client = createScriptedClient({ responses: [{ delayMs: 3000 }] })

    const outcome = client.startSearch({ signal: createSignalAbortingAt(500) })
    await jest.runAllTimersAsync()

    expect(outcome).toEqual({ error: ANY_ERROR, settledAt: 500 })
  })

  test('never sends a request that was still queued', async () => {
    const client = createScriptedClient({})

    client.startMinutesLookup()
    client.startSearch({ signal: createSignalAbortingAt(500) })
    await jest.runAllTimersAsync()

    expect(client.getRequestTimes()).toEqual([0])
  })

  test('stops the retries', async () => {
    const client = createScriptedClient({ responses: [UNAVAILABLE] })

    client.startSearch({ signal: createSignalAbortingAt(500) })
    await jest.runAllTimersAsync()

    expect(client.getRequestTimes()).toEqual([0])
  })

  test('does not affect the request of another caller', async () => {
    const client = createScriptedClient({ responses: [{ delayMs: 3000 }] })

    client.startSearch({ signal: createSignalAbortingAt(500) })
    const outcome = client.startSearch()
    await jest.runAllTimersAsync()

    expect(outcome.value).toEqual(NO_RELEASES)
  })
})

test('rejects at 10 seconds when the network check never resolves', async () => {
  const outcome = createScriptedClient({ isOffline: () => new Promise(() => {}) }).startSearch()

  await jest.advanceTimersByTimeAsync(10_000)

  expect(outcome.error).toEqual(expect.any(Error))
})

test('settles within 10 seconds after the device clock is set back', async () => {
  const client = createScriptedClient({})
  client.startSearch()
  await jest.advanceTimersByTimeAsync(5000)
  jest.setSystemTime(Date.now() - 3_600_000)

  const outcome = client.startSearch()
  await jest.advanceTimersByTimeAsync(10_000)

  expect(outcome.settledAt).toEqual(expect.any(Number))
})

test('sends nothing for a signal that is already aborted', async () => {
  const client = createScriptedClient({})

  client.startSearch({ signal: AbortSignal.abort() })
  await jest.runAllTimersAsync()

  expect(client.requests).toEqual([])
})
