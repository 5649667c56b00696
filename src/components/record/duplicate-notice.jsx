import { useSelector } from 'react-redux'

import { Notice } from '#src/components/common/notice.jsx'
import { selectIsBarcodeOnShelf } from '#src/store/record-documents.js'

/** Warns when a record other than `recordId` has `barcode`, which may be empty. */
export function DuplicateNotice ({ barcode, recordId }) {
  const isDuplicate = useSelector((state) =>
    Boolean(barcode) && selectIsBarcodeOnShelf(state, barcode, recordId)
  )
  if (!isDuplicate) return null
  return (
    <Notice
      iconName='library'
      title='Already on your shelf.'
      message='You can still add another copy.'
    />
  )
}
