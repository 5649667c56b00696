import { useSelector } from 'react-redux'

import { CleaningSchedule } from '#src/components/care/cleaning-schedule.jsx'
import { Button } from '#src/components/common/button.jsx'
import { LockedPanel } from '#src/components/common/locked-panel.jsx'
import { LinkRow } from '#src/components/common/row.jsx'
import { Section } from '#src/components/common/section.jsx'
import { DeferredContent } from '#src/components/layout/deferred-content.jsx'
import { TabHeader } from '#src/components/layout/page-header.jsx'
import { Page, PageContent } from '#src/components/layout/page.jsx'
import { NoStylusPanel } from '#src/components/stylus/no-stylus-panel.jsx'
import { StylusPanel } from '#src/components/stylus/stylus-panel.jsx'
import { ROUTES } from '#src/navigation/routes.js'
import { selectIsPro } from '#src/store/entitlement.js'
import { selectActiveStylus } from '#src/store/styluses.js'

export function CarePage ({ navigation }) {
  const isPro = useSelector(selectIsPro)
  const activeStylus = useSelector(selectActiveStylus)
  return (
    <Page>
      <TabHeader title='Care'>
        <Button
          isSmall
          label='Stats'
          iconName={isPro ? 'chart-no-axes-column' : 'lock'}
          onPress={() => navigation.navigate(ROUTES.stats)}
        />
      </TabHeader>
      <PageContent>
        {activeStylus ? <StylusPanel stylus={activeStylus} /> : <NoStylusPanel />}
        {isPro && <DeferredContent><CleaningSchedule /></DeferredContent>}
        {!isPro && (
          <LockedPanel
            reason='careSchedule'
            title='Care schedule'
            message='See every record that is due a clean, and roughly when your stylus runs out.'
          />
        )}
        <Section title='Listening'>
          <LinkRow
            title='Play history'
            subtitle='Every play, day by day'
            onPress={() => navigation.navigate(ROUTES.playHistory)}
          />
        </Section>
      </PageContent>
    </Page>
  )
}
