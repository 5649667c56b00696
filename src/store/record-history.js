// Logging and deleting plays and cleanings, each with an Undo.

import { createCleaning, createPlay } from '#src/domain/entities.js'
import {
  deleteCleaning,
  deletePlay,
  putCleaning,
  putPlay,
  selectRecordDocument
} from './record-documents.js'
import { selectActiveStylus } from './styluses.js'
import { showToast } from './toasts.js'

/** `minutes` defaults to the record's `minutesPerPlay`. */
export const logPlay = ({ recordId, minutes }) => (dispatch, getState) => {
  const { record } = selectRecordDocument(getState(), recordId)
  const play = createPlay({
    recordId,
    stylusId: selectActiveStylus(getState())?.id ?? null,
    minutes: minutes ?? record.minutesPerPlay,
    now: new Date()
  })
  dispatch(putPlay(play))
  dispatch(showToast({
    message: 'Play logged',
    detail: `${play.minutes} min · ${record.title}`,
    undoAction: deletePlay(play),
    hasStylusPrompt: play.stylusId === null
  }))
}

export const logCleaning = ({ recordId }) => (dispatch, getState) => {
  const { record } = selectRecordDocument(getState(), recordId)
  const cleaning = createCleaning({ recordId, now: new Date() })
  dispatch(putCleaning(cleaning))
  dispatch(showToast({
    message: 'Clean logged',
    detail: record.title,
    undoAction: deleteCleaning(cleaning)
  }))
}

export const deletePlayWithUndo = (play) => (dispatch) => {
  dispatch(deletePlay(play))
  dispatch(showToast({ channel: play.id, message: 'Play deleted', undoAction: putPlay(play) }))
}

export const deleteCleaningWithUndo = (cleaning) => (dispatch) => {
  dispatch(deleteCleaning(cleaning))
  dispatch(showToast({
    channel: cleaning.id,
    message: 'Clean deleted',
    undoAction: putCleaning(cleaning)
  }))
}
