import { useDispatch } from 'react-redux'

import { Dialog } from '#src/components/overlay/dialog.jsx'
import { formatCount, formatDate } from '#src/domain/display-format.js'
import { linkPlays } from '#src/store/record-documents.js'

/** Offers to link `plays`, which have no stylus, to a new `stylus`. */
export function LinkPlaysDialog ({ stylus, plays }) {
  const dispatch = useDispatch()
  const playCountText = formatCount(plays.length, 'play')
  const message =
    `You logged ${playCountText} with no stylus since ${formatDate(stylus.installedAt)}. ` +
    `Add that time to ${stylus.name}?`
  return (
    <Dialog
      title='Count earlier plays?'
      message={message}
      confirmLabel={`Count ${playCountText}`}
      cancelLabel='Leave out'
      onConfirm={() => dispatch(linkPlays({ plays, stylusId: stylus.id }))}
    />
  )
}
