import { useIsFocused } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

// A screen under a sheet or in another tab stays in the page, where the Tab key would still reach its buttons.
function InertUnlessFocused({ children }) {
  return (
    <View inert={!useIsFocused()} style={styles.screen}>
      {children}
    </View>
  )
}

export const screenLayout = ({ children }) => <InertUnlessFocused>{children}</InertUnlessFocused>

const styles = StyleSheet.create({ screen: { flex: 1 } })
