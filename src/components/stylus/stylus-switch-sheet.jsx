import { useNavigation } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { ChoiceSheet } from '#src/components/overlay/choice-sheet.jsx'
import { formatDate } from '#src/domain/display-format.js'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { ROUTES } from '#src/navigation/routes.js'
import { putStylus, selectActiveStylus, selectStyluses } from '#src/store/styluses.js'

export function StylusSwitchSheet () {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { closeOverlay } = useOverlay()
  const styluses = useSelector(selectStyluses)
  const activeStylus = useSelector(selectActiveStylus)
  const choices = styluses.map(({ id, name, installedAt, retiredAt }) => ({
    value: id,
    label: name,
    description: retiredAt === null
      ? `Installed ${formatDate(installedAt)}`
      : `Retired ${formatDate(retiredAt)}`
  }))

  function activateStylus (stylusId) {
    dispatch(putStylus({ ...styluses.find(({ id }) => id === stylusId), active: true }))
  }

  function openStylusForm () {
    closeOverlay()
    navigation.navigate(ROUTES.stylusForm)
  }

  return (
    <ChoiceSheet
      title='Active stylus'
      choices={choices}
      selectedValue={activeStylus?.id}
      onSelect={activateStylus}
      footer={<Button label='Add a stylus' iconName='plus' onPress={openStylusForm} />}
    />
  )
}
