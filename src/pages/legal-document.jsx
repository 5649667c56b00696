import { Section, SectionBody } from '#src/components/common/section.jsx'
import { Text } from '#src/components/common/text.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { Page, PageContent } from '#src/components/layout/page.jsx'
import { LEGAL_DOCUMENTS } from '#src/content/legal-documents.js'

/** Route parameters: `documentName`, a key of LEGAL_DOCUMENTS. */
export function LegalDocumentPage ({ route }) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.documentName]
  return (
    <Page>
      <StackHeader title={title} />
      <PageContent>
        {sections.map((section) => (
          <Section key={section.title} title={section.title}>
            <SectionBody><Text>{section.text}</Text></SectionBody>
          </Section>
        ))}
      </PageContent>
    </Page>
  )
}
