import { StyleSheet, View } from 'react-native'
import { space } from '../../theme/tokens'

/** A solid line, or a dashed one with that many `dashes`. React Native cannot dash only one side of a border. */
export default function Line({ color, dashes, style }) {
  if (!dashes) return <View style={[style, { backgroundColor: color }]} />
  return (
    <View style={[style, styles.dashed]}>
      {Array.from({ length: dashes }, (_, index) => (
        <View key={index} style={[styles.dash, { backgroundColor: color }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  dashed: { gap: space.xs - 1, overflow: 'hidden' },
  dash: { flex: 1 },
})
