import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { Platform, useWindowDimensions, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import Icon from '../components/Icon'
import { selectNeedsYouCount } from '../redux/selectors'
import ActiveScreen from '../screens/ActiveScreen/ActiveScreen'
import ResolvedScreen from '../screens/ResolvedScreen'
import SettingsScreen from '../screens/SettingsScreen/SettingsScreen'
import { screenLayout } from './screenLayout'

const Tab = createBottomTabNavigator()

const BAR_HEIGHT = 58
const MAX_BADGE = 99
// The badge has the same colour as the flag icon, so it starts beside the flag and grows away from it.
const BADGE_POSITION = { start: 25, end: 'auto' }

const TABS = [
  { name: 'Active', component: ActiveScreen, title: 'active.title', icon: 'flag' },
  { name: 'Resolved', component: ResolvedScreen, title: 'resolved.title', icon: 'check-circle' },
  { name: 'Settings', component: SettingsScreen, title: 'settings.title', icon: 'cog' },
]

export default function Tabs() {
  const { t } = useTranslation()
  const { colors, fonts } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const { fontScale } = useWindowDimensions()
  // On iOS the labels keep their size, and a long press shows them enlarged.
  const labelGrowth = Platform.OS === 'ios' ? 0 : Math.max(0, fontScale - 1) * fonts.labelMedium.lineHeight
  const count = useSelector(selectNeedsYouCount)
  const badge = count > MAX_BADGE ? `${MAX_BADGE}+` : count
  const badgeOptions = count > 0 && {
    tabBarBadge: badge,
    tabBarBadgeStyle: {
      ...BADGE_POSITION,
      fontSize: fonts.labelSmall.fontSize,
      backgroundColor: colors.primary,
      color: colors.onPrimary,
      fontFamily: fonts.labelMedium.fontFamily,
    },
    tabBarAccessibilityLabel: t('active.tab', { count, badge }),
  }
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      tabBar={props => (
        <View role='navigation'>
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: fonts.labelMedium,
        tabBarStyle: { height: BAR_HEIGHT + labelGrowth + bottom },
      }}
    >
      {TABS.map(({ name, component, title, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(title),
            ...(name === 'Active' && badgeOptions),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  )
}
