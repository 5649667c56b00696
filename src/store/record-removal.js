import { formatDuration } from '#src/domain/display-format.js'
import { summarizeRecordDocument } from '#src/domain/record-summary.js'
import {
  deleteRecordDocuments,
  selectAllRecordDocuments,
  selectRecordDocument,
  updateRecord
} from './record-documents.js'
import { selectStyluses } from './styluses.js'
import { clearToastChannels, showToast, UNDO_TIMEOUT_MS } from './toasts.js'

function describeStylusHoursChange ({ recordDocument, styluses }) {
  const { minutesByStylusId } = summarizeRecordDocument(recordDocument)
  const minutes = styluses.reduce((total, { id }) => total + (minutesByStylusId[id] ?? 0), 0)
  if (minutes === 0) return undefined
  return `Estimated stylus hours down ${formatDuration(minutes)}`
}

const deleteRecords = (recordIds) => (dispatch) => {
  dispatch(clearToastChannels(recordIds))
  dispatch(deleteRecordDocuments(recordIds))
}

/** Hides the record now and deletes it after UNDO_TIMEOUT_MS, unless the removal is undone. */
export const removeRecord = (recordId) => (dispatch, getState) => {
  const deletedAt = new Date().toISOString()
  dispatch(updateRecord({ recordId, changes: { deletedAt } }))
  dispatch(showToast({
    channel: recordId,
    message: 'Record removed',
    detail: describeStylusHoursChange({
      recordDocument: selectRecordDocument(getState(), recordId),
      styluses: selectStyluses(getState())
    }),
    undoAction: updateRecord({ recordId, changes: { deletedAt: null } })
  }))

  setTimeout(() => {
    // A different `deletedAt` means that this removal was undone. A later one has its own timer.
    const isPending = selectRecordDocument(getState(), recordId)?.record.deletedAt === deletedAt
    if (isPending) dispatch(deleteRecords([recordId]))
  }, UNDO_TIMEOUT_MS)
}

/** Ends every undo window at once. */
export const deleteRemovedRecords = () => (dispatch, getState) => {
  const recordIds = selectAllRecordDocuments(getState())
    .filter(({ record }) => record.deletedAt !== null)
    .map(({ record }) => record.id)
  if (recordIds.length > 0) dispatch(deleteRecords(recordIds))
}
