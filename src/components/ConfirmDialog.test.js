import { render, screen, within } from '@testing-library/react-native'
import { Dimensions, ScrollView, StyleSheet } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { darkTheme } from '../theme'
import ConfirmDialog from './ConfirmDialog'

beforeEach(() => jest.useFakeTimers())

test("a dialog has the theme's colours and fits the window, with only its text in the part that scrolls", () => {
  render(
    <PaperProvider theme={darkTheme}>
      <ConfirmDialog title='Delete?' body='For good.' confirm='Delete' decline='Keep' />
    </PaperProvider>,
  )
  const scroll = screen.UNSAFE_getByType(ScrollView)
  let box = scroll.parent
  while (typeof box.type !== 'string') box = box.parent

  expect(box).toHaveStyle({ backgroundColor: darkTheme.colors.raised })
  expect(StyleSheet.flatten(box.props.style).maxHeight).toBeLessThan(Dimensions.get('window').height)
  expect(within(scroll).getByText('Delete?')).toHaveStyle({ color: darkTheme.colors.onSurface })
  expect([within(scroll).queryAllByRole('button').length, within(box).getAllByRole('button').length]).toEqual(
    [0, 2],
  )
})
