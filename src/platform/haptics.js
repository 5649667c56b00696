import { trigger } from 'react-native-haptic-feedback'

function triggerLightImpact () {
  trigger('impactLight')
}

export const haptics = { triggerLightImpact }
