// The clock and the system events of a phone. React Native's Jest preset emits no events.

import { act } from '@testing-library/react-native'
import { AppState, BackHandler, Dimensions } from 'react-native'

/** Every test starts on Monday 15 June 2026 at 12:00 in London. */
const START_TIME = new Date('2026-06-15T11:00:00.000Z')
const SETTLE_DURATION_MS = 20

const appStateListeners = new Set()
const backPressListeners = new Set()

function captureListeners (eventSource, listeners) {
  jest.spyOn(eventSource, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
}

export function resetDevice ({ fontScale = 1 }) {
  const size = { width: 390, height: 844, scale: 3, fontScale }
  Dimensions.set({ window: size, screen: size })
  jest.useFakeTimers({ now: START_TIME })
  AppState.currentState = 'active'
  captureListeners(AppState, appStateListeners)
  captureListeners(BackHandler, backPressListeners)
}

export async function advanceTime (durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Runs the pending promises, effects and zero-delay timers, and one animation frame. */
export async function settleApp () {
  await advanceTime(SETTLE_DURATION_MS)
}

/** A promise from `callback` is not awaited, because it may depend on the fake clock. */
export async function runAndSettle (callback) {
  await act(async () => {
    callback()
  })
  await settleApp()
}

export async function setAppState (appState) {
  AppState.currentState = appState
  await runAndSettle(() => appStateListeners.forEach((listener) => listener(appState)))
}

/** Calls the listeners as Android does: latest first, until one returns true. */
export async function pressHardwareBack () {
  await runAndSettle(() => [...backPressListeners].reverse().some((listener) => listener()))
}
