import { useNavigation } from '@react-navigation/native'

import { ActionSheet } from '#src/components/overlay/action-sheet.jsx'
import { ROUTES } from '#src/navigation/routes.js'

const ADD_METHODS = [
  {
    label: 'Scan barcode',
    description: 'Point the camera at the sleeve',
    iconName: 'scan-barcode',
    routeName: ROUTES.scanner
  },
  {
    label: 'Type barcode',
    description: 'The 8 to 14 digits under the bars',
    iconName: 'hash',
    routeName: ROUTES.barcodeForm
  },
  {
    label: 'Search by name or number',
    description: 'For records without a barcode',
    iconName: 'search',
    routeName: ROUTES.releaseSearchForm
  },
  {
    label: 'Enter by hand',
    description: 'Title and artist are enough',
    iconName: 'pencil',
    routeName: ROUTES.recordForm
  }
]

export function AddSheet () {
  const navigation = useNavigation()
  const actions = ADD_METHODS.map(({ routeName, ...action }) => ({
    ...action,
    opensPage: true,
    onPress: () => navigation.navigate(routeName)
  }))
  return <ActionSheet title='Add a record' actions={actions} />
}
