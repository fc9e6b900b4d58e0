import { StyleSheet, View } from 'react-native'
import { space } from '../../theme/tokens'

/** A solid line, or one of `dashes` pieces: phones cannot dash a single border. */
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
