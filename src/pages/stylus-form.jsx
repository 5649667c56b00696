import { useStore } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { FormPage } from '#src/components/form/form-page.jsx'
import { Columns } from '#src/components/layout/columns.jsx'
import { Dialog } from '#src/components/overlay/dialog.jsx'
import { LinkPlaysDialog } from '#src/components/stylus/link-plays-dialog.jsx'
import { StylusFields } from '#src/components/stylus/stylus-fields.jsx'
import { getCalendarDate } from '#src/domain/calendar.js'
import { createStylus } from '#src/domain/entities.js'
import {
  createEditedStylusSchema,
  DEFAULT_CLEAN_THRESHOLD_PLAYS
} from '#src/domain/stylus-schema.js'
import { useEditForm } from '#src/hooks/use-edit-form.jsx'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { selectUnlinkedPlaysSince } from '#src/store/care-selectors.js'
import { deleteStylus, putStylus, retireStylus } from '#src/store/styluses.js'

/** Route parameters: `stylus`, to edit one. */
export function StylusFormPage ({ navigation, route }) {
  const stylus = route.params?.stylus
  const store = useStore()
  const { openOverlay } = useOverlay()
  const { form, finishEditing, dispatchAndClose } = useEditForm({
    createSchema: () => createEditedStylusSchema({ retiredAt: stylus?.retiredAt ?? null }),
    defaultValues: stylus ?? {
      installedAt: getCalendarDate(new Date()),
      cleanThresholdPlays: DEFAULT_CLEAN_THRESHOLD_PLAYS,
      active: true
    }
  })

  function saveNewStylus (fields) {
    finishEditing(() => {
      const newStylus = createStylus({ fields })
      store.dispatch(putStylus(newStylus))
      navigation.goBack()
      const plays = selectUnlinkedPlaysSince(store.getState(), newStylus.installedAt)
      if (plays.length > 0) openOverlay(<LinkPlaysDialog stylus={newStylus} plays={plays} />)
    })
  }

  const saveChanges = (fields) => dispatchAndClose(putStylus({ ...stylus, ...fields }))
  const saveAsRetired = (fields) => dispatchAndClose(retireStylus({ ...stylus, ...fields }))

  function confirmDeletion () {
    openOverlay(
      <Dialog
        title='Delete stylus?'
        message='Its plays stay in your history, with no stylus. Its hours are no longer kept.'
        confirmLabel='Delete stylus'
        onConfirm={() => dispatchAndClose(deleteStylus(stylus.id))}
      />
    )
  }

  return (
    <FormPage
      title={stylus ? 'Edit stylus' : 'New stylus'}
      form={form}
      onSubmit={stylus ? saveChanges : saveNewStylus}
    >
      <StylusFields />
      {stylus && (
        <Columns>
          {stylus.retiredAt === null && (
            <Button label='Retire' iconName='archive' onPress={form.handleSubmit(saveAsRetired)} />
          )}
          <Button label='Delete' iconName='trash' onPress={confirmDeletion} />
        </Columns>
      )}
    </FormPage>
  )
}
