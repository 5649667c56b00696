import { Section, SectionBody } from '#src/components/common/section.jsx'
import { formatCount } from '#src/domain/display-format.js'
import { getGradeName, MEDIA_GRADES } from '#src/domain/grades.js'
import { BarList } from './bar-list.jsx'

export function GradeSplit ({ title, gradeCounts }) {
  const bars = gradeCounts.map(({ grade, recordCount }) => {
    const isGraded = MEDIA_GRADES.includes(grade)
    return {
      label: isGraded ? grade : getGradeName(grade),
      accessibilityLabel: `${getGradeName(grade)}, ${formatCount(recordCount, 'record')}`,
      count: recordCount,
      isMuted: !isGraded
    }
  })
  return (
    <Section title={title}>
      <SectionBody><BarList bars={bars} /></SectionBody>
    </Section>
  )
}
