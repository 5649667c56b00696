import { StyleSheet, View } from 'react-native'

import { Button } from '#src/components/common/button.jsx'
import { Divider } from '#src/components/common/divider.jsx'
import { Notice } from '#src/components/common/notice.jsx'
import { LinkRow } from '#src/components/common/row.jsx'
import { Caption, Text } from '#src/components/common/text.jsx'
import { PageList } from '#src/components/layout/page-list.jsx'
import { DuplicateNotice } from '#src/components/record/duplicate-notice.jsx'
import { Thumbnail } from '#src/components/record/thumbnail.jsx'
import { formatCount, joinDetails } from '#src/domain/display-format.js'
import { SPACING } from '#src/styles/spacing.js'

function ReleaseRow ({ release: { fields, mediaDescription, country, disambiguation }, onPress }) {
  const pressingText = joinDetails([fields.year, fields.label, fields.catalogNumber])
  const mediaText = joinDetails([mediaDescription ?? 'Format not listed', country, disambiguation])
  return (
    <LinkRow
      leading={<Thumbnail title={fields.title} />}
      title={<>{fields.title}{fields.artist !== '' && <Text> · {fields.artist}</Text>}</>}
      onPress={onPress}
    >
      {pressingText !== '' && <Text variant='secondary'>{pressingText}</Text>}
      <Caption>{mediaText}</Caption>
    </LinkRow>
  )
}

/** `search` is the result of `useReleaseSearch(criteria)`. */
export function ReleaseList ({ criteria, search, onSelect, onEnterByHand }) {
  const { status, releases, totalCount, hasNextPage, loadNextPage } = search
  const hasFailed = status === 'offline' || status === 'failed'
  return (
    <PageList
      data={releases}
      renderItem={({ item }) => <ReleaseRow release={item} onPress={() => onSelect(item)} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          <Caption>
            {formatCount(totalCount, 'release')} for {joinDetails(Object.values(criteria))}
          </Caption>
          <DuplicateNotice barcode={criteria.barcode} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {hasFailed && (
            <Notice isError title='Lookup unavailable.' message='More releases did not load.' />
          )}
          {hasNextPage && (
            <Button
              label={hasFailed ? 'Retry' : 'Load more'}
              isBusy={status === 'loading'}
              onPress={loadNextPage}
            />
          )}
          <Button label='Enter by hand' onPress={onEnterByHand} />
          <Caption>Release data from MusicBrainz</Caption>
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingVertical: 6 },
  footer: { gap: SPACING.md, paddingTop: SPACING.lg }
})
