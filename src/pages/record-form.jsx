import { useDispatch, useSelector } from 'react-redux'

import { FormPage } from '#src/components/form/form-page.jsx'
import { RecordFields } from '#src/components/record/record-fields.jsx'
import { createRecordFieldsSchema } from '#src/domain/record-schema.js'
import { useEditForm } from '#src/hooks/use-edit-form.jsx'
import { useReleaseMinutes } from '#src/hooks/use-release-minutes.js'
import { useTierLimit } from '#src/hooks/use-tier-limit.js'
import { ROUTES } from '#src/navigation/routes.js'
import { selectRecordDocument } from '#src/store/record-documents.js'
import { addRecord, editRecord } from '#src/store/record-editing.js'
import { selectSettings } from '#src/store/settings.js'

/**
 * Route parameters, all optional: `recordId` edits a record, `initialFields` pre-fills a new one,
 * and `wantItemId` names the want item that the new record replaces.
 */
export function RecordFormPage ({ navigation, route }) {
  const { recordId, initialFields, wantItemId } = route.params ?? {}
  const dispatch = useDispatch()
  const runWithinLimit = useTierLimit('records')
  const record = useSelector((state) => selectRecordDocument(state, recordId)?.record)
  const { defaultMinutesPerPlay } = useSelector(selectSettings)
  const { form, finishEditing } = useEditForm({
    createSchema: createRecordFieldsSchema,
    defaultValues: record ?? { minutesPerPlay: defaultMinutesPerPlay, ...initialFields }
  })
  useReleaseMinutes({ form, releaseId: initialFields?.musicbrainzReleaseId })

  /** Replaces the pages that led here, so that Back from the record returns to the tabs. */
  function openRecordDetail (savedRecordId) {
    const [tabsRoute] = navigation.getState().routes
    const detailRoute = { name: ROUTES.recordDetail, params: { recordId: savedRecordId } }
    navigation.reset({ index: 1, routes: [tabsRoute, detailRoute] })
  }

  function saveNewRecord (fields) {
    runWithinLimit(() => finishEditing(() => {
      openRecordDetail(dispatch(addRecord({ fields, wantItemId })))
    }))
  }

  function saveChanges (fields) {
    finishEditing(() => {
      dispatch(editRecord({ recordId, fields }))
      navigation.popTo(ROUTES.recordDetail, { recordId })
    })
  }

  return (
    <FormPage
      title={record ? 'Edit record' : 'New record'}
      form={form}
      onSubmit={record ? saveChanges : saveNewRecord}
    >
      <RecordFields recordId={recordId} />
    </FormPage>
  )
}
