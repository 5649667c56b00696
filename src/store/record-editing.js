import { createRecordDocument } from '#src/domain/entities.js'
import { putRecordDocument, updateRecord } from './record-documents.js'
import { resetShelfCriteria } from './shelf.js'
import { deleteWantItem } from './want-items.js'

/** Adds a record, deletes the want item that it fulfils, if any, and returns the record's id. */
export const addRecord = ({ fields, wantItemId }) => (dispatch) => {
  const recordDocument = createRecordDocument({ fields, now: new Date() })
  dispatch(putRecordDocument(recordDocument))
  // An earlier search or filter would hide the new record.
  dispatch(resetShelfCriteria())
  if (wantItemId !== undefined) dispatch(deleteWantItem(wantItemId))
  return recordDocument.record.id
}

export const editRecord = ({ recordId, fields }) => (dispatch) => {
  const updatedAt = new Date().toISOString()
  dispatch(updateRecord({ recordId, changes: { ...fields, updatedAt } }))
}
