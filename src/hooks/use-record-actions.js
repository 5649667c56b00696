import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { getSideMinutes } from '#src/domain/record-format.js'
import { ROUTES } from '#src/navigation/routes.js'
import { logCleaning, logPlay } from '#src/store/record-history.js'
import { useServices } from './use-services.js'

/** Returns the handlers for what a user can do with `record`. */
export function useRecordActions (record) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { haptics } = useServices()
  const recordId = record.id

  function dispatchWithHaptic (action) {
    haptics.triggerLightImpact()
    dispatch(action)
  }

  return {
    logPlay: () => dispatchWithHaptic(logPlay({ recordId })),
    logSide: () => dispatchWithHaptic(logPlay({ recordId, minutes: getSideMinutes(record) })),
    logCleaning: () => dispatchWithHaptic(logCleaning({ recordId })),
    openDetail: () => navigation.navigate(ROUTES.recordDetail, { recordId }),
    openForm: () => navigation.navigate(ROUTES.recordForm, { recordId })
  }
}
