import { useState, useSyncExternalStore } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'
import { AccountContext } from '../account/AccountContext'
import DoubleTapGuard from '../components/DoubleTapGuard'
import ErrorBoundary from '../components/ErrorBoundary'
import Icon from '../components/Icon'
import { KeyboardProvider } from '../components/keyboard'
import MoveDataScreen from '../screens/MoveDataScreen'
import StoppedScreen from '../screens/StoppedScreen'
import WelcomeScreen from '../screens/WelcomeScreen/WelcomeScreen'
import { darkTheme, lightTheme } from '../theme'
import AccountNavigator from './AccountNavigator'
import UntakenAnswer from './UntakenAnswer'

const PAPER_SETTINGS = { icon: props => <Icon {...props} /> }

/** Draws the screen for the session's state. session.js lists the states. */
function SessionScreen({ session, hasCrashed }) {
  const state = useSyncExternalStore(session.subscribe, session.getState)
  const { status, account } = state
  // The link that opened the app was meant for the account that was signed in then, not for whoever signs in next.
  const [wasSignedOut, setWasSignedOut] = useState(false)
  if (status === 'signedOut' && !wasSignedOut) setWasSignedOut(true)

  if (status === 'starting') return null
  if (status === 'open') {
    return (
      <AccountContext value={account}>
        <StoreProvider store={account.store}>
          <AccountNavigator startsAtHome={hasCrashed || wasSignedOut} />
        </StoreProvider>
      </AccountContext>
    )
  }
  return (
    <>
      {status === 'signedOut' && (
        <WelcomeScreen key={state.expired?.userId} session={session} expired={state.expired} />
      )}
      {status === 'askingToMoveData' && <MoveDataScreen email={state.email} onAnswer={state.answer} />}
      {status === 'stopped' && (
        <StoppedScreen
          reason={state.reason}
          onRetry={state.retry ?? session.start}
          onSignOut={session.signOut}
        />
      )}
      <UntakenAnswer onResponse={session.onNotificationResponse} />
    </>
  )
}

/** The whole app for a session: its providers, and Welcome or the signed-in account. */
export default function Root({ session }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  return (
    <DoubleTapGuard style={[styles.root, { backgroundColor: theme.colors.page }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <ErrorBoundary>
              {failures => <SessionScreen session={session} hasCrashed={failures > 0} />}
            </ErrorBoundary>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </DoubleTapGuard>
  )
}

// The stack enlarges the screen behind the one in front, which would make a web page wider than the window.
const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } })
