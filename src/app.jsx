import { useState } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { CollectionLoader } from '#src/components/layout/collection-loader.jsx'
import { ErrorBoundary } from '#src/components/layout/error-boundary.jsx'
import { ServicesContext } from '#src/hooks/use-services.js'
import { ThemeContext } from '#src/hooks/use-theme.js'
import { createMusicBrainzClient } from '#src/musicbrainz/client.js'
import { NavigationRoot } from '#src/navigation/navigation-root.jsx'
import { createStore } from '#src/store/create-store.js'
import { DARK_THEME, LIGHT_THEME } from '#src/styles/themes.js'

function DeviceProviders ({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>{children}</ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

/** The root component. The entry point supplies `services`: see docs/architecture.md. */
export function App ({ services }) {
  const [store] = useState(() => createStore(services))
  const [appServices] = useState(() => ({
    ...services,
    musicBrainz: createMusicBrainzClient(services)
  }))
  return (
    <Provider store={store}>
      <ServicesContext value={appServices}>
        <DeviceProviders>
          <CollectionLoader>
            <ErrorBoundary>
              <NavigationRoot />
            </ErrorBoundary>
          </CollectionLoader>
        </DeviceProviders>
      </ServicesContext>
    </Provider>
  )
}
