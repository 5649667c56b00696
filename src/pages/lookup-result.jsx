import { SkeletonRows } from '#src/components/common/skeleton-rows.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { Page, PageContent } from '#src/components/layout/page.jsx'
import { LookupProblem } from '#src/components/lookup/lookup-problem.jsx'
import { ReleaseList } from '#src/components/lookup/release-list.jsx'
import { joinDetails } from '#src/domain/display-format.js'
import { useReleaseSearch } from '#src/hooks/use-release-search.js'
import { ROUTES } from '#src/navigation/routes.js'

/** Route parameters: `criteria`, whose keys are record field names. */
export function LookupResultPage ({ navigation, route }) {
  const { criteria } = route.params
  const search = useReleaseSearch(criteria)

  const openForm = (initialFields) => navigation.navigate(ROUTES.recordForm, { initialFields })
  const openFormWithCriteria = () => openForm(criteria)

  function openFormWithRelease ({ fields }) {
    openForm({ ...fields, barcode: criteria.barcode ?? fields.barcode })
  }

  if (search.releases.length > 0) {
    return (
      <Page>
        <StackHeader title='Pick a release' />
        <ReleaseList
          criteria={criteria}
          search={search}
          onSelect={openFormWithRelease}
          onEnterByHand={openFormWithCriteria}
        />
      </Page>
    )
  }

  if (search.status === 'loading') {
    return (
      <Page>
        <StackHeader title='Pick a release' />
        <PageContent>
          <Caption>Looking up {joinDetails(Object.values(criteria))}…</Caption>
          <SkeletonRows label='Looking up releases' rowCount={4} />
        </PageContent>
      </Page>
    )
  }

  return (
    <Page>
      <StackHeader />
      <LookupProblem
        status={search.status}
        barcode={criteria.barcode}
        onRetry={search.loadNextPage}
        onEnterByHand={openFormWithCriteria}
      />
    </Page>
  )
}
