import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Camera, VisionCamera } from 'react-native-vision-camera'

async function findBackDevice () {
  const deviceFactory = await VisionCamera.createDeviceFactory()
  return deviceFactory.getDefaultCamera('back')
}

// The library's useCameraDevice returns undefined both while it loads and when there is no camera.
function useBackDevice ({ onTorchAvailabilityChange, onError }) {
  const [device, setDevice] = useState(null)

  const reportDevice = useEffectEvent((backDevice) => {
    if (backDevice === undefined) {
      onError('noCamera')
      return
    }
    setDevice(backDevice)
    onTorchAvailabilityChange(backDevice.hasTorch)
  })
  const reportFailure = useEffectEvent(() => onError('cameraError'))

  useEffect(() => {
    findBackDevice().then(reportDevice, reportFailure)
  }, [])

  return device
}

/** Fills its parent with the back camera's preview, and streams the frames to `output`. */
export function BackCamera ({ output, isActive, isTorchOn, onTorchAvailabilityChange, onError }) {
  const cameraRef = useRef(null)
  const [isRunning, setIsRunning] = useState(false)
  const device = useBackDevice({ onTorchAvailabilityChange, onError })
  const canSetTorch = isActive && isRunning && device.hasTorch

  // Android rejects a torch request while the session is stopped or when a newer one replaces it.
  // The torchMode prop would pass those rejections to onError, although scanning still works.
  useEffect(() => {
    if (!canSetTorch) return
    cameraRef.current.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(console.warn)
  }, [canSetTorch, isTorchOn])

  if (device === null) return null
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => onError('cameraError')}
    />
  )
}
