import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { Panel, PanelCaption } from '#src/components/common/panel.jsx'
import { Text } from '#src/components/common/text.jsx'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { ROUTES } from '#src/navigation/routes.js'
import { selectStyluses } from '#src/store/styluses.js'
import { StylusSwitchSheet } from './stylus-switch-sheet.jsx'

export function NoStylusPanel () {
  const navigation = useNavigation()
  const { openOverlay } = useOverlay()
  const hasStyluses = useSelector((state) => selectStyluses(state).length > 0)
  const buttonProps = hasStyluses
    ? { label: 'Choose a stylus', onPress: () => openOverlay(<StylusSwitchSheet />) }
    : { label: 'Add a stylus', onPress: () => navigation.navigate(ROUTES.stylusForm) }
  return (
    <Panel>
      <PanelCaption text='Stylus hours' />
      <Text role='heading' variant='heading' color='panelForeground'>No active stylus</Text>
      <Text color='panelForegroundMuted'>
        Say which stylus is on your turntable, and each play you log counts towards its hours.
      </Text>
      <Button variant='primary' {...buttonProps} />
    </Panel>
  )
}
