import { useNavigation } from '@react-navigation/native'

import { Section } from '#src/components/common/section.jsx'
import { ROUTES } from '#src/navigation/routes.js'
import { DESTINATIONS } from './destinations.js'
import { RowReport } from './row-report.jsx'

/** The rows that a CSV import leaves out, grouped by reason. */
export function SkippedRows ({ plan: { entries, skippedRows }, destination, onIncludeNonVinyl }) {
  const navigation = useNavigation()
  if (skippedRows.length === 0) return null

  const reportsByReason = {
    overLimit: {
      title: 'Over the free limit',
      explanation: `Room for ${entries.length} more`,
      actionLabel: 'Upgrade',
      onAction: () => navigation.navigate(ROUTES.paywall, { reason: destination })
    },
    notVinyl: {
      title: 'Not vinyl',
      explanation: 'CDs, tapes and files',
      actionLabel: 'Include',
      onAction: onIncludeNonVinyl
    },
    duplicate: { title: `Already on your ${DESTINATIONS[destination].name}` },
    missingTitle: { title: 'Needs a title' },
    missingArtist: { title: 'Needs an artist' },
    extraCells: { title: 'Too many cells', explanation: 'A stray comma may have shifted them' }
  }
  const reports = Object.entries(reportsByReason)
    .map(([reason, report]) => ({
      ...report,
      rows: skippedRows.filter((row) => row.reason === reason)
    }))
    .filter(({ rows }) => rows.length > 0)

  return (
    <Section title='Left out' count={skippedRows.length}>
      {reports.map((report) => <RowReport key={report.title} {...report} />)}
    </Section>
  )
}
