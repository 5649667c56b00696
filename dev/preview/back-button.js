import { BackHandler } from 'react-native'

/** Makes Escape act as Android's back button for the app's BackHandler listeners. */
export function simulateBackButton () {
  BackHandler.addEventListener = (eventName, listener) => {
    const handleKeyDown = ({ key }) => key === 'Escape' && listener()
    window.addEventListener('keydown', handleKeyDown)
    return { remove: () => window.removeEventListener('keydown', handleKeyDown) }
  }
}
