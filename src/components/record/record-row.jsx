import { Row } from '#src/components/common/row.jsx'
import { joinDetails } from '#src/domain/display-format.js'
import { Thumbnail } from './thumbnail.jsx'

/** A Row with the thumbnail, title, artist and year of `record`. */
export function RecordRow ({ record, ...rowProps }) {
  return (
    <Row
      leading={<Thumbnail title={record.title} />}
      title={record.title}
      subtitle={joinDetails([record.artist, record.year])}
      maxLineCount={2}
      {...rowProps}
    />
  )
}
