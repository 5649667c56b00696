import { useNavigation } from '@react-navigation/native'

import { ROUTES } from '#src/navigation/routes.js'
import { Button } from './button.jsx'

/** Closes every pushed page and shows the tab `tabName`. */
export function TabLinkButton ({ tabName = ROUTES.shelf, variant }) {
  const navigation = useNavigation()
  return (
    <Button
      label={`Go to your ${tabName.toLowerCase()}`}
      variant={variant}
      onPress={() => navigation.popTo(ROUTES.tabs, { screen: tabName })}
    />
  )
}
