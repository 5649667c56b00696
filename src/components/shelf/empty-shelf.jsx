import { Button } from '#src/components/common/button.jsx'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { PageContent } from '#src/components/layout/page.jsx'
import { BlankSleeve } from '#src/components/record/sleeve-with-disc.jsx'
import { ROUTES } from '#src/navigation/routes.js'
import { TILE_COLORS } from '#src/styles/tile-colors.js'

/** `onAdd(routeName)` opens the page of the chosen way to add records. */
export function EmptyShelf ({ onAdd }) {
  return (
    <PageContent>
      <EmptyState
        illustration={<BlankSleeve colors={TILE_COLORS.sky} />}
        title='Your shelf is empty'
        message='Add your first record. Everything you log stays on this phone.'
      >
        <Button
          label='Scan'
          iconName='scan-barcode'
          variant='primary'
          onPress={() => onAdd(ROUTES.scanner)}
        />
        <Button label='Add by hand' onPress={() => onAdd(ROUTES.recordForm)} />
        <Button
          label='Import a collection'
          iconName='arrow-down-to-line'
          variant='plain'
          onPress={() => onAdd(ROUTES.import)}
        />
      </EmptyState>
    </PageContent>
  )
}
