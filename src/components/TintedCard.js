import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { radius, space } from '../theme/tokens'

export default function TintedCard({ tint = 'primaryContainer', style, ...props }) {
  const { colors } = useTheme()
  return <View style={[styles.card, { backgroundColor: colors[tint] }, style]} {...props} />
}

const styles = StyleSheet.create({ card: { borderRadius: radius.card, padding: space.l, gap: space.s } })
