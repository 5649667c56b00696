import { useNavigation } from '@react-navigation/native'

import { Button } from '#src/components/common/button.jsx'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { BlankSleeve } from '#src/components/record/sleeve-with-disc.jsx'
import { ROUTES } from '#src/navigation/routes.js'
import { TILE_COLORS } from '#src/styles/tile-colors.js'

export function EmptyWantlist ({ onAdd }) {
  const navigation = useNavigation()
  return (
    <EmptyState
      illustration={
        <BlankSleeve colors={TILE_COLORS.pink}><Icon name='bookmark' size={28} /></BlankSleeve>
      }
      title='No wants yet'
      message='Keep the records you are hunting for here, with the price you would pay.'
    >
      <Button label='Add a want' iconName='plus' variant='primary' onPress={onAdd} />
      <Button
        label='Import a wantlist'
        iconName='arrow-down-to-line'
        variant='plain'
        onPress={() => navigation.navigate(ROUTES.import, { destination: 'wantItems' })}
      />
    </EmptyState>
  )
}
