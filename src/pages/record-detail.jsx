import { useNavigation } from '@react-navigation/native'
import { memo, useDeferredValue, useReducer } from 'react'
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

const RecordHeader = memo(function RecordHeader ({ record }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { openForm } = useRecordActions(record)

  function removeAndOpenShelf () {
    navigation.popTo(ROUTES.tabs, { screen: ROUTES.shelf })
    dispatch(removeRecord(record.id))
  }

  return (
    <StackHeader>
      <Button isSmall variant='plain' label='Edit' onPress={openForm} />
      <Button isSmall variant='plain' label='Remove' onPress={removeAndOpenShelf} />
    </StackHeader>
  )
})

const LogButtons = memo(function LogButtons ({ record, onPlayLogged }) {
  const { logPlay, logCleaning } = useRecordActions(record)

  function logAndReportPlay () {
    logPlay()
    onPlayLogged()
  }

  return (
    <Columns weights={[4, 3]}>
      <Button label='Log play' iconName='play' variant='primary' onPress={logAndReportPlay} />
      <Button label='Log clean' onPress={logCleaning} />
    </Columns>
  )
})

function RecordDetail ({ recordDocument }) {
  const { record } = recordDocument
  const isDue = useSelector((state) => selectIsCleaningDue(state, record.id))
  const [rotationCount, rotateDisc] = useReducer((count) => count + 1, 0)
  // The history is off screen when a play is logged, so it updates after the count and the toast.
  const historyDocument = useDeferredValue(recordDocument)

  return (
    <Page>
      <RecordHeader record={record} />
      <PageContent>
        <RecordSleeve record={record} isDue={isDue} rotationCount={rotationCount} />
        <CleaningStatus recordDocument={recordDocument} isDue={isDue} />
        <LogButtons record={record} onPlayLogged={rotateDisc} />
        <DeferredContent>
          <RecordFacts record={record} />
          <RecordHistory recordDocument={historyDocument} />
        </DeferredContent>
      </PageContent>
    </Page>
  )
}

/** Route parameters: `recordId`. */
export function RecordDetailPage ({ route }) {
  const recordDocument = useSelector((state) => selectRecordDocument(state, route.params.recordId))
  // A removed record can be deleted while this page is still closing.
  if (recordDocument === undefined) return <Page />
  return <RecordDetail recordDocument={recordDocument} />
}
