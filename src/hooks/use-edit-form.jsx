import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useForm } from 'react-hook-form'
import { useDispatch } from 'react-redux'

import { Dialog } from '#src/components/overlay/dialog.jsx'
import { useOverlay } from './use-overlay.js'

/** Stricter than `isDirty`, because inputs turn 1959 into "1959" and null into "". */
function hasChangedValue (form) {
  const values = form.getValues()
  const { defaultValues } = form.formState
  return Object.keys(values).some(
    (name) => String(values[name] ?? '') !== String(defaultValues[name] ?? '')
  )
}

/**
 * Returns a `form` that asks before its changes are discarded. `createSchema({ now })` runs at each
 * validation. The returned functions leave the page without asking, and run at most once.
 */
export function useEditForm ({ createSchema, defaultValues }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { openOverlay } = useOverlay()
  const isFinishedRef = useRef(false)
  const form = useForm({
    defaultValues,
    resolver: (...parameters) => zodResolver(createSchema({ now: new Date() }))(...parameters)
  })

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    const leavePage = () => navigation.dispatch(data.action)
    if (isFinishedRef.current || !hasChangedValue(form)) {
      leavePage()
      return
    }
    openOverlay(
      <Dialog
        title='Discard changes?'
        message='What you entered here has not been saved.'
        confirmLabel='Discard'
        cancelLabel='Keep editing'
        onConfirm={leavePage}
      />
    )
  })

  /** `saveAndNavigate` must leave the page. */
  function finishEditing (saveAndNavigate) {
    if (isFinishedRef.current) return
    isFinishedRef.current = true
    saveAndNavigate()
  }

  function dispatchAndClose (action) {
    finishEditing(() => {
      dispatch(action)
      navigation.goBack()
    })
  }

  return { form, finishEditing, dispatchAndClose }
}
