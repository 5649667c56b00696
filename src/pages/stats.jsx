import { useSelector } from 'react-redux'

import { EmptyState } from '#src/components/common/empty-state.jsx'
import { LockedPanel } from '#src/components/common/locked-panel.jsx'
import { Panel, PanelFigure, PanelFigures } from '#src/components/common/panel.jsx'
import { Section, SectionBody } from '#src/components/common/section.jsx'
import { TabLinkButton } from '#src/components/common/tab-link-button.jsx'
import { DeferredContent } from '#src/components/layout/deferred-content.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { Page, PageContent } from '#src/components/layout/page.jsx'
import { Spines } from '#src/components/record/spines.jsx'
import { GradeSplit } from '#src/components/stats/grade-split.jsx'
import { MonthChart } from '#src/components/stats/month-chart.jsx'
import { MostPlayed } from '#src/components/stats/most-played.jsx'
import { formatNumber } from '#src/domain/display-format.js'
import { selectIsPro } from '#src/store/entitlement.js'
import { selectStatistics } from '#src/store/listening-selectors.js'

function Statistics () {
  const statistics = useSelector(selectStatistics)
  const { recordCount, playCountIn30Days, playCountIn365Days } = statistics
  if (recordCount === 0) {
    return (
      <EmptyState
        iconName='chart-no-axes-column'
        title='Nothing to count yet'
        message='Add records and log plays, and your figures build up here.'
      >
        <TabLinkButton />
      </EmptyState>
    )
  }
  return (
    <>
      <Panel>
        <PanelFigures>
          <PanelFigure value={formatNumber(recordCount)} label='Records' />
          <PanelFigure value={formatNumber(playCountIn30Days)} label={'Plays in\n30 days'} />
          <PanelFigure value={formatNumber(playCountIn365Days)} label={'Plays in\n365 days'} />
        </PanelFigures>
      </Panel>
      <Section title='Plays by month'>
        <SectionBody><MonthChart months={statistics.months} /></SectionBody>
      </Section>
      <MostPlayed entries={statistics.mostPlayedRecords} />
      <GradeSplit title='Media grades' gradeCounts={statistics.mediaGrades} />
      <GradeSplit title='Sleeve grades' gradeCounts={statistics.sleeveGrades} />
    </>
  )
}

export function StatsPage () {
  const isPro = useSelector(selectIsPro)
  return (
    <Page>
      <StackHeader title='Stats' />
      <PageContent testID='stats'>
        {isPro && <DeferredContent><Statistics /></DeferredContent>}
        {!isPro && <Spines />}
        {!isPro && (
          <LockedPanel
            reason='statistics'
            title='Collection statistics'
            message='See your plays month by month, your most played records and how they grade.'
          />
        )}
      </PageContent>
    </Page>
  )
}
