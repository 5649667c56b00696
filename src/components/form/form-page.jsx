import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '#src/components/common/button.jsx'
import { BottomBar } from '#src/components/layout/bottom-bar.jsx'
import { DeferredContent } from '#src/components/layout/deferred-content.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { Page, PageContent } from '#src/components/layout/page.jsx'
import { SPACING } from '#src/styles/spacing.js'

/** A page for `form` that keeps the focused field and the submit button above the keyboard. */
export function FormPage ({ title, form, submitLabel = 'Save', onSubmit, children }) {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <Page>
      <StackHeader title={title} hasCloseButton />
      <FormProvider {...form}>
        <PageContent
          ScrollComponent={KeyboardAwareScrollView}
          bottomOffset={footerHeight + SPACING.xxxl}
        >
          <DeferredContent>{children}</DeferredContent>
        </PageContent>
      </FormProvider>
      <KeyboardStickyView
        // The keyboard covers the bottom safe area, so the bar's padding for it is hidden.
        offset={{ opened: Math.max(0, insets.bottom - SPACING.md) }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <BottomBar>
          <Button label={submitLabel} variant='primary' onPress={form.handleSubmit(onSubmit)} />
        </BottomBar>
      </KeyboardStickyView>
    </Page>
  )
}
