import { useState } from 'react'

import { Button } from '#src/components/common/button.jsx'
import { IconButton } from '#src/components/common/icon-button.jsx'
import { BottomBar } from '#src/components/layout/bottom-bar.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { Page } from '#src/components/layout/page.jsx'
import { BarcodeScanner } from '#src/components/lookup/barcode-scanner.jsx'
import { CameraProblem } from '#src/components/lookup/camera-problem.jsx'
import { useCameraPermission } from '#src/hooks/use-camera-permission.js'
import { ThemeContext } from '#src/hooks/use-theme.js'
import { ROUTES } from '#src/navigation/routes.js'
import { DARK_THEME } from '#src/styles/themes.js'

/** Dark in both themes, like the system camera. */
export function ScannerPage ({ navigation }) {
  const permissionStatus = useCameraPermission()
  const [errorReason, setErrorReason] = useState(null)
  const [hasTorch, setHasTorch] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const problem = permissionStatus === 'granted' ? errorReason : permissionStatus
  const isScanning = problem === null

  return (
    <ThemeContext value={DARK_THEME}>
      <Page>
        <StackHeader title='Scan barcode' hasCloseButton>
          {isScanning && hasTorch && (
            <IconButton
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              iconName={isTorchOn ? 'zap-off' : 'zap'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </StackHeader>
        {isScanning && (
          <BarcodeScanner
            isTorchOn={isTorchOn}
            onTorchAvailabilityChange={setHasTorch}
            onError={setErrorReason}
          />
        )}
        {!isScanning && <CameraProblem problem={problem} onRetry={() => setErrorReason(null)} />}
        <BottomBar>
          <Button
            label='Type barcode'
            iconName='hash'
            variant={isScanning ? 'outlined' : 'primary'}
            onPress={() => navigation.replace(ROUTES.barcodeForm)}
          />
        </BottomBar>
      </Page>
    </ThemeContext>
  )
}
