import { renderAsync, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { PageList } from '#src/components/layout/page-list.jsx'

jest.useFakeTimers()

function Cell ({ index, ...viewProps }) {
  return <View testID={`cell-${index}`} {...viewProps} />
}

function createList (ids) {
  const data = ids.map((id) => ({ id }))
  return <PageList data={data} renderItem={() => null} CellRendererComponent={Cell} />
}

test('ignores a layout event that arrives after its row was removed', async () => {
  await renderAsync(createList(['a', 'b']))
  const { onLayout } = screen.getByTestId('cell-1').props

  await screen.rerenderAsync(createList(['a']))

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } })).not.toThrow()
})
