import { Button } from '#src/components/common/button.jsx'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { PageContent } from '#src/components/layout/page.jsx'
import { useServices } from '#src/hooks/use-services.js'

const PROBLEM_CONTENT = {
  undetermined: {
    iconName: 'camera',
    title: 'Allow the camera',
    message: 'Sidecount uses it only to read the barcode. No picture is kept or sent.'
  },
  denied: {
    iconName: 'camera-off',
    title: 'Camera access is off',
    message: 'Sidecount needs the camera to read a barcode. Allow it in Settings, or type the ' +
      'digits instead.'
  },
  noCamera: {
    iconName: 'camera-off',
    title: 'No camera found',
    message: 'This device has no rear camera to scan with. Type the digits instead.'
  },
  cameraError: {
    iconName: 'camera-off',
    title: 'The camera stopped',
    message: 'Another app may be using it. Try again, or type the digits instead.'
  }
}

/** Explains why the scanner is not running. `problem` is a key of PROBLEM_CONTENT. */
export function CameraProblem ({ problem, onRetry }) {
  const { camera } = useServices()
  return (
    <PageContent>
      <EmptyState {...PROBLEM_CONTENT[problem]}>
        {problem === 'denied' && (
          <Button label='Open Settings' onPress={() => camera.openPermissionSettings()} />
        )}
        {problem === 'cameraError' && <Button label='Retry' onPress={onRetry} />}
      </EmptyState>
    </PageContent>
  )
}
