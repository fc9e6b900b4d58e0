import { BottomTabBar } from '@react-navigation/bottom-tabs'
import { screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { happens } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'
import { lightTheme } from '../theme'

async function barHeightAt(fontScale) {
  await happens(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }))
  const [{ options }] = Object.values(screen.UNSAFE_getByType(BottomTabBar).props.descriptors)
  return options.tabBarStyle.height
}

test('at 200% text the tab bar is higher by as much as its labels are', async () => {
  await openSignedIn()
  expect((await barHeightAt(2)) - (await barHeightAt(1))).toBe(lightTheme.fonts.labelMedium.lineHeight)
})
