import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { Notice } from '#src/components/common/notice.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Section } from '#src/components/common/section.jsx'
import { Text } from '#src/components/common/text.jsx'
import { BottomBar } from '#src/components/layout/bottom-bar.jsx'
import { PageContent } from '#src/components/layout/page.jsx'
import { Spines } from '#src/components/record/spines.jsx'
import { ImportError } from '#src/import/import-error.js'
import { pickImportFile } from '#src/store/file-transfer.js'

const SOURCES = [
  { name: 'Discogs', description: 'A collection or wantlist export' },
  { name: 'CLZ Music', description: 'A CSV export' },
  { name: 'Any spreadsheet', description: 'Saved as CSV UTF-8' },
  { name: 'A Sidecount backup', description: 'The file from Export JSON' }
]

const READ_FAILURE_MESSAGE = 'The file could not be opened. Save it to this phone and try again.'

/** Calls `onFileParsed` with the result of `parseImportFile` for the file that the user picks. */
export function FileChooser ({ onFileParsed }) {
  const dispatch = useDispatch()
  const [isReading, setIsReading] = useState(false)
  const [errorMessage, setErrorMessage] = useState(null)

  async function chooseFile () {
    setErrorMessage(null)
    setIsReading(true)
    try {
      const parsedFile = await dispatch(pickImportFile())
      if (parsedFile !== null) onFileParsed(parsedFile)
    } catch (error) {
      setErrorMessage(error instanceof ImportError ? error.message : READ_FAILURE_MESSAGE)
    }
    setIsReading(false)
  }

  return (
    <>
      <PageContent>
        {errorMessage === null && <Spines />}
        {errorMessage !== null && (
          <Notice isError title='Nothing imported.' message={errorMessage} />
        )}
        <Text color='foregroundMuted'>
          Bring your collection with you. You see what will be added before anything is saved.
        </Text>
        <Section title='Works with'>
          {SOURCES.map(({ name, description }) => (
            <Row key={name} title={name} subtitle={description} />
          ))}
        </Section>
      </PageContent>
      <BottomBar>
        <Button label='Choose a file' variant='primary' isBusy={isReading} onPress={chooseFile} />
      </BottomBar>
    </>
  )
}
