import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { useServices } from './use-services.js'

/**
 * Returns 'undetermined' while the system is asking, then 'granted' or 'denied'. A grant in the
 * system settings is noticed when the app returns to the foreground.
 */
export function useCameraPermission () {
  const { camera } = useServices()
  const [permissionStatus, setPermissionStatus] = useState(camera.getPermissionStatus)

  useEffect(() => {
    if (camera.getPermissionStatus() !== 'undetermined') return
    camera.requestPermission().then(
      (isGranted) => setPermissionStatus(isGranted ? 'granted' : 'denied'),
      () => setPermissionStatus('denied')
    )
  }, [camera])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      // Only a grant is read: after one refusal, Android can still report 'undetermined'.
      if (camera.getPermissionStatus() === 'granted') setPermissionStatus('granted')
    })
    return () => subscription.remove()
  }, [camera])

  return permissionStatus
}
