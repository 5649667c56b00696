import { Text } from '#src/components/common/text.jsx'
import { useAnnouncement } from '#src/hooks/use-announcement.js'

/** The heading of a sheet or dialog, announced when it opens. */
export function OverlayTitle ({ title }) {
  useAnnouncement(title)
  return <Text variant='heading' role='heading' numberOfLines={2}>{title}</Text>
}
