import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useColorScheme } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { BarcodeFormPage } from '#src/pages/barcode-form.jsx'
import { CleaningFormPage } from '#src/pages/cleaning-form.jsx'
import { DefaultMinutesFormPage } from '#src/pages/default-minutes-form.jsx'
import { ImportPage } from '#src/pages/import.jsx'
import { LegalDocumentPage } from '#src/pages/legal-document.jsx'
import { LicencesPage } from '#src/pages/licences.jsx'
import { LookupResultPage } from '#src/pages/lookup-result.jsx'
import { PaywallPage } from '#src/pages/paywall.jsx'
import { PlayFormPage } from '#src/pages/play-form.jsx'
import { PlayHistoryPage } from '#src/pages/play-history.jsx'
import { RecordDetailPage } from '#src/pages/record-detail.jsx'
import { RecordFormPage } from '#src/pages/record-form.jsx'
import { ReleaseSearchFormPage } from '#src/pages/release-search-form.jsx'
import { ScannerPage } from '#src/pages/scanner.jsx'
import { StatsPage } from '#src/pages/stats.jsx'
import { StylusFormPage } from '#src/pages/stylus-form.jsx'
import { StylusesPage } from '#src/pages/styluses.jsx'
import { WantItemFormPage } from '#src/pages/want-item-form.jsx'
import { ROUTES } from './routes.js'
import { TabNavigator } from './tab-navigator.jsx'

const Stack = createNativeStackNavigator()

const SCANNER_OPTIONS = { statusBarStyle: 'light' }

// A toast can open a new stylus's form while another's is open, and must not reuse that page.
const getStylusFormId = ({ params }) => params?.stylus.id ?? 'new'

/** Every route is a card: on iOS, a native modal would cover the toasts and dialogs. */
export function StackNavigator () {
  const animation = useReducedMotion() ? 'fade' : 'default'
  const statusBarStyle = useColorScheme() === 'dark' ? 'light' : 'dark'
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation, statusBarStyle }}>
      <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
      <Stack.Screen name={ROUTES.recordDetail} component={RecordDetailPage} />
      <Stack.Screen name={ROUTES.recordForm} component={RecordFormPage} />
      <Stack.Screen name={ROUTES.playForm} component={PlayFormPage} />
      <Stack.Screen name={ROUTES.cleaningForm} component={CleaningFormPage} />
      <Stack.Screen name={ROUTES.scanner} component={ScannerPage} options={SCANNER_OPTIONS} />
      <Stack.Screen name={ROUTES.barcodeForm} component={BarcodeFormPage} />
      <Stack.Screen name={ROUTES.releaseSearchForm} component={ReleaseSearchFormPage} />
      <Stack.Screen name={ROUTES.lookupResult} component={LookupResultPage} />
      <Stack.Screen name={ROUTES.wantItemForm} component={WantItemFormPage} />
      <Stack.Screen name={ROUTES.stats} component={StatsPage} />
      <Stack.Screen name={ROUTES.playHistory} component={PlayHistoryPage} />
      <Stack.Screen name={ROUTES.styluses} component={StylusesPage} />
      <Stack.Screen name={ROUTES.stylusForm} component={StylusFormPage} getId={getStylusFormId} />
      <Stack.Screen name={ROUTES.defaultMinutesForm} component={DefaultMinutesFormPage} />
      <Stack.Screen name={ROUTES.import} component={ImportPage} />
      <Stack.Screen name={ROUTES.paywall} component={PaywallPage} />
      <Stack.Screen name={ROUTES.legalDocument} component={LegalDocumentPage} />
      <Stack.Screen name={ROUTES.licences} component={LicencesPage} />
    </Stack.Navigator>
  )
}
