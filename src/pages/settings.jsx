import { useSelector } from 'react-redux'

import { LinkRow, Row } from '#src/components/common/row.jsx'
import { Section } from '#src/components/common/section.jsx'
import { TabHeader } from '#src/components/layout/page-header.jsx'
import { Page, PageContent } from '#src/components/layout/page.jsx'
import { DataSection } from '#src/components/settings/data-section.jsx'
import { SubscriptionSection } from '#src/components/settings/subscription-section.jsx'
import { APP_VERSION } from '#src/config.js'
import { ROUTES } from '#src/navigation/routes.js'
import { selectSettings } from '#src/store/settings.js'
import { selectActiveStylus } from '#src/store/styluses.js'

export function SettingsPage ({ navigation }) {
  const activeStylus = useSelector(selectActiveStylus)
  const { defaultMinutesPerPlay } = useSelector(selectSettings)
  const openDocument = (documentName) => navigation.navigate(ROUTES.legalDocument, { documentName })
  return (
    <Page>
      <TabHeader title='Settings' />
      <PageContent>
        <Section title='Listening'>
          <LinkRow
            title='Styluses'
            subtitle={activeStylus ? `${activeStylus.name} is active` : 'No active stylus'}
            onPress={() => navigation.navigate(ROUTES.styluses)}
          />
          <LinkRow
            title='Default minutes per play'
            value={defaultMinutesPerPlay}
            onPress={() => navigation.navigate(ROUTES.defaultMinutesForm)}
          />
        </Section>
        <DataSection />
        <SubscriptionSection />
        <Section title='About'>
          <LinkRow
            title='Privacy'
            subtitle='No account, analytics or ads'
            onPress={() => openDocument('privacy')}
          />
          <LinkRow title='Terms' onPress={() => openDocument('terms')} />
          <LinkRow title='Licences' onPress={() => navigation.navigate(ROUTES.licences)} />
          <Row title='Version' value={APP_VERSION} />
        </Section>
      </PageContent>
    </Page>
  )
}
