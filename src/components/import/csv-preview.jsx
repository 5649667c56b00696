import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { ExpandableList } from '#src/components/common/expandable-list.jsx'
import { Notice } from '#src/components/common/notice.jsx'
import { Panel, PanelCaption, PanelFigure } from '#src/components/common/panel.jsx'
import { Section } from '#src/components/common/section.jsx'
import { BottomBar } from '#src/components/layout/bottom-bar.jsx'
import { PageContent } from '#src/components/layout/page.jsx'
import { RecordRow } from '#src/components/record/record-row.jsx'
import { formatCount, formatNumber, pluralizeNoun } from '#src/domain/display-format.js'
import { useServices } from '#src/hooks/use-services.js'
import { changeDestination, hasRequiredColumns } from '#src/import/column-fields.js'
import { planCsvImport } from '#src/import/csv-plan.js'
import { saveImportedEntries, selectCollection } from '#src/store/collection.js'
import { selectIsPro } from '#src/store/entitlement.js'
import { ColumnMapping } from './column-mapping.jsx'
import { DESTINATIONS } from './destinations.js'
import { ImportOptions } from './import-options.jsx'
import { RowReport } from './row-report.jsx'
import { SkippedRows } from './skipped-rows.jsx'

const SOURCE_NAMES = {
  sidecount: 'Sidecount export',
  discogs: 'Discogs export',
  clz: 'CLZ Music export',
  spreadsheet: 'Spreadsheet'
}

const EMPTY_PLAN = { entries: [], skippedRows: [], adjustedRows: [] }

function useImportPlan ({ table, options }) {
  const collection = useSelector(selectCollection)
  const isPro = useSelector(selectIsPro)
  const currency = useServices().locale.getCurrencyCode()
  return useMemo(() => {
    if (!hasRequiredColumns(options)) return EMPTY_PLAN
    return planCsvImport({ table, options, collection, isPro, currency, now: new Date() })
  }, [collection, currency, isPro, options, table])
}

function renderEntry ({ rowNumber, fields }) {
  const { mediaGrade, sleeveGrade } = fields
  const hasGrade = Boolean(mediaGrade || sleeveGrade)
  const gradeText = hasGrade ? `${mediaGrade ?? '–'} / ${sleeveGrade ?? '–'}` : undefined
  return <RecordRow key={rowNumber} record={fields} value={gradeText} />
}

/** `initialDestination`, when given, overrides the one that the file suggests. */
export function CsvPreview ({ parsedFile, initialDestination, onConfirm }) {
  const { table } = parsedFile
  const [options, setOptions] = useState(() => changeDestination({
    ...parsedFile,
    destination: initialDestination ?? parsedFile.options.destination
  }))
  const plan = useImportPlan({ table, options })
  const { entries, skippedRows, adjustedRows } = plan
  const { destination } = options
  const { noun } = DESTINATIONS[destination]
  const entryCountText = formatCount(entries.length, noun)
  const rowCountText = formatCount(table.rows.length, 'row')

  function confirmImport () {
    const skippedText = skippedRows.length === 0
      ? 'Nothing was left out.'
      : `${formatCount(skippedRows.length, 'row')} left out.`
    onConfirm({
      action: saveImportedEntries({ entries, destination }),
      summary: { destination, title: `${entryCountText} imported`, message: skippedText }
    })
  }

  return (
    <>
      <PageContent>
        <Panel>
          <PanelCaption text={SOURCE_NAMES[table.source]} />
          <PanelFigure
            value={formatNumber(entries.length)}
            label={`${pluralizeNoun(entries.length, noun)} ready · ${rowCountText} read`}
          />
        </Panel>
        <ImportOptions table={table} options={options} onOptionsChange={setOptions} />
        {!hasRequiredColumns(options) && (
          <Notice
            title='Choose the columns.'
            message='Say which is the title and which is the artist.'
          />
        )}
        <SkippedRows
          plan={plan}
          destination={destination}
          onIncludeNonVinyl={() => setOptions({ ...options, includeNonVinyl: true })}
        />
        {adjustedRows.length > 0 && (
          <Section title='Imported with changes'>
            <RowReport title='Values that do not fit' rows={adjustedRows} />
          </Section>
        )}
        <ColumnMapping table={table} options={options} onOptionsChange={setOptions} />
        {entries.length > 0 && (
          <Section title={`First ${noun}s`}>
            <ExpandableList items={entries} renderItem={renderEntry} />
          </Section>
        )}
      </PageContent>
      <BottomBar>
        <Button
          label={entries.length === 0 ? 'Nothing to import' : `Import ${entryCountText}`}
          variant='primary'
          disabled={entries.length === 0}
          onPress={confirmImport}
        />
      </BottomBar>
    </>
  )
}
