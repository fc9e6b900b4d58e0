import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { selectSettings } from '../redux/SettingsSlice'
import AskLaterSheet from '../screens/AnswerSheets/AskLaterSheet'
import RescheduleSheet from '../screens/AnswerSheets/RescheduleSheet'
import { SkipOrStopSheet, SkipSheet } from '../screens/AnswerSheets/SkipSheets'
import WhichRoundSheet from '../screens/AnswerSheets/WhichRoundSheet'
import CaptureScreen from '../screens/CaptureScreen/CaptureScreen'
import CheckInScreen from '../screens/CheckInScreen/CheckInScreen'
import ConfirmScreen from '../screens/ConfirmScreen/ConfirmScreen'
import DetailScreen from '../screens/DetailScreen/DetailScreen'
import RoundScreen from '../screens/DetailScreen/rounds/RoundScreen'
import EditScreen from '../screens/EditScreen'
import EarlierVersionsScreen from '../screens/ImportScreen/EarlierVersionsScreen'
import HiddenDataScreen from '../screens/HiddenDataScreen'
import ImportScreen from '../screens/ImportScreen/ImportScreen'
import NoteScreen from '../screens/NoteScreen'
import OnboardingScreen from '../screens/OnboardingScreen/OnboardingScreen'
import PaywallScreen from '../screens/PaywallScreen'
import SearchScreen from '../screens/SearchScreen/SearchScreen'
import SignOutScreen from '../screens/SignOutScreen'
import { linking } from './links'
import { screenLayout } from './screenLayout'
import Tabs from './Tabs'
import { useNotificationResponses } from './useNotificationResponses'

const Stack = createStackNavigator()

const byCommitment = ({ params }) => params.id
const byRound = ({ params }) => `${params.id} ${params.round}`

/** The root stack over the three tabs. With `startsAtHome`, the link that opened the app is not followed. */
export default function AccountNavigator({ startsAtHome }) {
  const { t } = useTranslation()
  const { colors, dark } = useTheme()
  const isOnboarded = useSelector(state => selectSettings(state).onboarded)
  const navigation = useNavigationContainerRef()
  const [links] = useState(linking)
  const [isReady, setIsReady] = useState(false)
  useNotificationResponses(navigation, isReady && isOnboarded)

  const { primary, page: background, surface: card, onSurface: text, outlineVariant: border } = colors
  return (
    <NavigationContainer
      ref={navigation}
      linking={links}
      initialState={startsAtHome ? { routes: [{ name: 'Tabs' }] } : undefined}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, primary, background, card, text, border },
      }}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
      >
        {isOnboarded ? (
          <>
            {/* Without the preset, iOS would draw whatever opens over a sheet as a modal card. */}
            <Stack.Group screenOptions={TransitionPresets.DefaultTransition}>
              <Stack.Screen name='Tabs' component={Tabs} />
              <Stack.Screen name='Detail' component={DetailScreen} getId={byCommitment} />
              <Stack.Screen name='CheckIn' component={CheckInScreen} getId={byRound} />
              <Stack.Screen name='Edit' component={EditScreen} getId={byCommitment} />
              <Stack.Screen name='Search' component={SearchScreen} />
              <Stack.Screen name='Confirm' component={ConfirmScreen} />
              <Stack.Screen name='Import' component={ImportScreen} />
              <Stack.Screen name='Paywall' component={PaywallScreen} />
              <Stack.Screen name='HiddenData' component={HiddenDataScreen} />
              <Stack.Screen name='EarlierVersions' component={EarlierVersionsScreen} />
              <Stack.Screen name='SignOut' component={SignOutScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={{ presentation: 'transparentModal' }}>
              <Stack.Screen name='Capture' component={CaptureScreen} />
              <Stack.Screen name='Round' component={RoundScreen} getId={byRound} />
              <Stack.Screen name='Reschedule' component={RescheduleSheet} getId={byRound} />
              <Stack.Screen name='AskLater' component={AskLaterSheet} getId={byRound} />
              <Stack.Screen name='WhichRound' component={WhichRoundSheet} getId={byRound} />
              <Stack.Screen name='Skip' component={SkipSheet} getId={byRound} />
              <Stack.Screen name='SkipOrStop' component={SkipOrStopSheet} getId={byRound} />
              <Stack.Screen
                name='Note'
                component={NoteScreen}
                getId={({ params }) => params.eventId ?? params.id}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name='Onboarding' component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}

const styles = StyleSheet.create({ card: { flex: 1 } })
