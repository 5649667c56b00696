import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { Columns } from '#src/components/layout/columns.jsx'
import { DeferredContent } from '#src/components/layout/deferred-content.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { Page, PageContent } from '#src/components/layout/page.jsx'
import { CleaningStatus } from '#src/components/record/cleaning-status.jsx'
import { RecordFacts } from '#src/components/record/record-facts.jsx'
import { RecordHistory } from '#src/components/record/record-history.jsx'
import { RecordSleeve } from '#src/components/record/sleeve-with-disc.jsx'
import { useRecordActions } from '#src/hooks/use-record-actions.js'
import { ROUTES } from '#src/navigation/routes.js'
import { selectIsCleaningDue } from '#src/store/care-selectors.js'
import { selectRecordDocument } from '#src/store/record-documents.js'
import { removeRecord } from '#src/store/record-removal.js'

function RecordDetail ({ navigation, recordDocument }) {
  const { record } = recordDocument
  const dispatch = useDispatch()
  const recordActions = useRecordActions(record)
  const isDue = useSelector((state) => selectIsCleaningDue(state, record.id))
  const [rotationCount, setRotationCount] = useState(0)

  function logPlay () {
    recordActions.logPlay()
    setRotationCount((count) => count + 1)
  }

  function removeAndOpenShelf () {
    navigation.popTo(ROUTES.tabs, { screen: ROUTES.shelf })
    dispatch(removeRecord(record.id))
  }

  return (
    <Page>
      <StackHeader>
        <Button isSmall variant='plain' label='Edit' onPress={recordActions.openForm} />
        <Button isSmall variant='plain' label='Remove' onPress={removeAndOpenShelf} />
      </StackHeader>
      <PageContent>
        <RecordSleeve record={record} isDue={isDue} rotationCount={rotationCount} />
        <CleaningStatus recordDocument={recordDocument} isDue={isDue} />
        <Columns weights={[4, 3]}>
          <Button label='Log play' iconName='play' variant='primary' onPress={logPlay} />
          <Button label='Log clean' onPress={recordActions.logCleaning} />
        </Columns>
        <DeferredContent>
          <RecordFacts record={record} />
          <RecordHistory recordDocument={recordDocument} />
        </DeferredContent>
      </PageContent>
    </Page>
  )
}

/** Route parameters: `recordId`. */
export function RecordDetailPage ({ navigation, route }) {
  const recordDocument = useSelector((state) => selectRecordDocument(state, route.params.recordId))
  // A removed record can be deleted while this page is still closing.
  if (recordDocument === undefined) return <Page />
  return <RecordDetail navigation={navigation} recordDocument={recordDocument} />
}
