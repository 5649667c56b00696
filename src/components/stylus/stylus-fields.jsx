import { CalendarDateField } from '#src/components/form/date-fields.jsx'
import { SwitchField } from '#src/components/form/switch-field.jsx'
import { TextField } from '#src/components/form/text-field.jsx'

export function StylusFields () {
  return (
    <>
      <TextField
        name='name'
        nextName='ratedHours'
        label='Name'
        placeholder='Make and model'
        autoCapitalize='words'
      />
      <TextField
        name='ratedHours'
        nextName='initialHours'
        label='Rated hours'
        hint="The maker's figure for its life."
        inputMode='decimal'
      />
      <TextField
        name='initialHours'
        nextName='cleanThresholdPlays'
        label='Hours already used'
        hint='Any use before you began logging.'
        placeholder='0'
        inputMode='decimal'
      />
      <TextField
        name='cleanThresholdPlays'
        label='Cleaning threshold'
        hint='Plays before a record is due a clean.'
        inputMode='numeric'
      />
      <CalendarDateField name='installedAt' label='Install date' />
      <SwitchField name='active' label='Active' hint='New plays count towards this one.' />
    </>
  )
}
