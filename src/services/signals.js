import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

// By default NetInfo polls a third party's host to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const network = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
}

export const appState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'))
    return () => subscription.remove()
  },
}
