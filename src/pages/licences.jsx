import { Divider } from '#src/components/common/divider.jsx'
import { LinkRow, Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { PageList } from '#src/components/layout/page-list.jsx'
import { Page } from '#src/components/layout/page.jsx'
import { Sheet } from '#src/components/overlay/sheet.jsx'
import LICENCES from '#src/content/licences.json'
import { useOverlay } from '#src/hooks/use-overlay.js'

function LicenceRow ({ licence: { id, licenceName, text } }) {
  const { openOverlay } = useOverlay()

  function openLicenceText () {
    openOverlay(
      <Sheet title={licenceName} subtitle={id}><Text variant='secondary'>{text}</Text></Sheet>
    )
  }

  return <LinkRow title={id} subtitle={licenceName} onPress={openLicenceText} />
}

export function LicencesPage () {
  return (
    <Page>
      <StackHeader title='Licences' />
      <PageList
        data={LICENCES}
        renderItem={({ item }) => <LicenceRow licence={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <Row title='MusicBrainz' subtitle='Release data by its contributors · CC0' />
            <Divider />
          </>
        }
      />
    </Page>
  )
}
