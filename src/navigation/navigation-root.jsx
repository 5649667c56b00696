import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useMemo } from 'react'
import { Keyboard } from 'react-native'

import { StorageBanner } from '#src/components/layout/storage-banner.jsx'
import { OverlayHost } from '#src/components/overlay/overlay-host.jsx'
import { ToastHost } from '#src/components/overlay/toast-host.jsx'
import { useAppLifecycle } from '#src/hooks/use-app-lifecycle.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { StackNavigator } from './stack-navigator.jsx'

/** The navigator, with the storage banner, sheets, dialogs and toasts layered above it. */
export function NavigationRoot () {
  const { background } = useTheme()
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  )
  useAppLifecycle()
  return (
    <NavigationContainer theme={navigationTheme} onStateChange={() => Keyboard.dismiss()}>
      <ToastHost>
        <OverlayHost>
          <StorageBanner>
            <StackNavigator />
          </StorageBanner>
        </OverlayHost>
      </ToastHost>
    </NavigationContainer>
  )
}
