// Reanimated timing configurations. They complete at once when Reduce Motion is on.

import { Easing } from 'react-native-reanimated'

export const FADE_TIMING = { duration: 150 }

export const MOVE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) }

export const ROTATION_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) }
