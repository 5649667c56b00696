import { View } from 'react-native'

import { useTheme } from '#src/hooks/use-theme.js'

/** Decorative: the adjacent text or the control's label must also say "due". */
export function DueDot ({ size = 12, style }) {
  const theme = useTheme()
  const dotStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: size / 8,
    borderColor: theme.dueIndicatorOutline,
    backgroundColor: theme.dueIndicator
  }
  return <View testID='due-dot' style={[dotStyle, style]} />
}
