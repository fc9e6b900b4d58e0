import { useState, useSyncExternalStore } from 'react'
import { StyleSheet, useColorScheme, View } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'
import ErrorBoundary from '../components/ErrorBoundary'
import Icon from '../components/Icon'
import { KeyboardProvider } from '../components/keyboard'
import StoppedScreen from '../screens/StoppedScreen'
import WelcomeScreen from '../screens/WelcomeScreen'
import { darkTheme, lightTheme } from '../theme'
import AccountNavigator from './AccountNavigator'

const PAPER_SETTINGS = { icon: props => <Icon {...props} /> }

function Stage({ session, hasCrashed }) {
  const { status, account, expiredUser, reason } = useSyncExternalStore(session.subscribe, session.getState)
  // A link is for the account that was signed in, not for whoever signs in next.
  const [wasSignedOut, setWasSignedOut] = useState(false)
  if (status === 'signedOut' && !wasSignedOut) setWasSignedOut(true)

  if (status === 'starting') return null
  if (status === 'stopped') return <StoppedScreen reason={reason} onRetry={session.start} />
  if (status === 'signedOut') return <WelcomeScreen session={session} expiredUser={expiredUser} />
  return (
    <StoreProvider store={account.store}>
      <AccountNavigator startsAtHome={hasCrashed || wasSignedOut} />
    </StoreProvider>
  )
}

/** The whole app for a session: its providers, and Welcome or the signed-in account. */
export default function Root({ session }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  return (
    <View style={[styles.root, { backgroundColor: theme.colors.page }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <ErrorBoundary>{failures => <Stage session={session} hasCrashed={failures > 0} />}</ErrorBoundary>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </View>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
