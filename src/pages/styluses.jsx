import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { Section } from '#src/components/common/section.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { BottomBar } from '#src/components/layout/bottom-bar.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { Page, PageContent } from '#src/components/layout/page.jsx'
import { StylusRow } from '#src/components/stylus/stylus-row.jsx'
import { ESTIMATE_CAPTION } from '#src/domain/display-format.js'
import { ROUTES } from '#src/navigation/routes.js'
import { selectStyluses } from '#src/store/styluses.js'

function StylusSection ({ title, styluses }) {
  if (styluses.length === 0) return null
  return (
    <Section title={title}>
      {styluses.map((stylus) => <StylusRow key={stylus.id} stylus={stylus} />)}
    </Section>
  )
}

export function StylusesPage ({ navigation }) {
  const styluses = useSelector(selectStyluses)
  const spareStyluses = styluses.filter(({ active, retiredAt }) => !active && retiredAt === null)
  return (
    <Page>
      <StackHeader title='Styluses' />
      <PageContent>
        {styluses.length === 0 && (
          <EmptyState
            iconName='disc-3'
            title='No stylus yet'
            message='Add the one on your turntable, and each play you log counts towards its hours.'
          />
        )}
        <StylusSection title='Active' styluses={styluses.filter(({ active }) => active)} />
        <StylusSection title='Not in use' styluses={spareStyluses} />
        <StylusSection title='Retired' styluses={styluses.filter(({ retiredAt }) => retiredAt)} />
        {styluses.length > 0 && <Caption>{ESTIMATE_CAPTION}</Caption>}
      </PageContent>
      <BottomBar>
        <Button
          label='Add a stylus'
          iconName='plus'
          variant='primary'
          onPress={() => navigation.navigate(ROUTES.stylusForm)}
        />
      </BottomBar>
    </Page>
  )
}
