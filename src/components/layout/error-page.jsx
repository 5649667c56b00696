import { Button } from '#src/components/common/button.jsx'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { Page, PageContent } from './page.jsx'

/** A whole-app failure. It renders outside the navigator. */
export function ErrorPage ({ title, message, onRetry }) {
  return (
    <Page>
      <PageContent>
        <EmptyState iconName='triangle-alert' title={title} message={message}>
          {onRetry && <Button label='Retry' variant='primary' onPress={onRetry} />}
        </EmptyState>
      </PageContent>
    </Page>
  )
}
