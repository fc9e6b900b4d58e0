import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import AppBar from './AppBar'

/** A whole screen under the app bar. In a tab, the tab bar keeps it clear of the home bar. */
export default function Page({ title, onBack, actions, ground = 'page', isTab, children }) {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      role='main'
      style={[styles.page, { backgroundColor: colors[ground], paddingBottom: isTab ? 0 : bottom }]}
    >
      <AppBar title={title} onBack={onBack} actions={actions} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ page: { flex: 1 } })
