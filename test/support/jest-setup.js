jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)

jest.mock('react-native-safe-area-context', () =>
  require('react-native-safe-area-context/jest/mock').default
)

// React and React Navigation report defects through console.error, so a call fails the test.
let consoleErrorSpy

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error')
})

afterEach(() => {
  const { calls } = consoleErrorSpy.mock
  consoleErrorSpy.mockRestore()
  expect(calls).toEqual([])
})
