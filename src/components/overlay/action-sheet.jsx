import { DividedList } from '#src/components/common/divider.jsx'
import { IconBadge } from '#src/components/common/icon-badge.jsx'
import { Row } from '#src/components/common/row.jsx'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { Sheet } from './sheet.jsx'

/** A sheet of `actions`, each `{ label, description, iconName, opensPage?, onPress }`. */
export function ActionSheet ({ title, subtitle, actions }) {
  const { closeOverlay } = useOverlay()

  function runAction (action) {
    closeOverlay()
    action.onPress()
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <DividedList>
        {actions.map((action) => (
          <Row
            key={action.label}
            aria-label={action.label}
            accessibilityHint={action.description}
            leading={<IconBadge iconName={action.iconName} size={48} />}
            title={action.label}
            subtitle={action.description}
            iconName={action.opensPage ? 'chevron-right' : undefined}
            onPress={() => runAction(action)}
          />
        ))}
      </DividedList>
    </Sheet>
  )
}
