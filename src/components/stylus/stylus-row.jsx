import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { LinkRow } from '#src/components/common/row.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { formatDate, formatHours, formatNumber, joinDetails } from '#src/domain/display-format.js'
import { ROUTES } from '#src/navigation/routes.js'
import { selectStylusWear } from '#src/store/care-selectors.js'

export function StylusRow ({ stylus }) {
  const navigation = useNavigation()
  const wear = useSelector((state) => selectStylusWear(state, stylus))
  const isDue = wear.isDue && stylus.retiredAt === null
  const hoursText = `${formatHours(wear.usedHours)} h used of ${formatNumber(stylus.ratedHours)}`
  const datesText = stylus.retiredAt === null
    ? `Installed ${formatDate(stylus.installedAt)}`
    : `${formatDate(stylus.installedAt)} to ${formatDate(stylus.retiredAt)}`
  return (
    <LinkRow
      title={stylus.name}
      titleVariant='bodyStrong'
      onPress={() => navigation.navigate(ROUTES.stylusForm, { stylus })}
    >
      <Caption color={isDue ? 'dueForeground' : 'foreground'}>
        {joinDetails([hoursText, isDue && 'Due'])}
      </Caption>
      <Caption>{datesText}</Caption>
    </LinkRow>
  )
}
