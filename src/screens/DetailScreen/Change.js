import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import Hint from '../../components/Hint'
import { space } from '../../theme/tokens'

/** Before → after. Each side is text of its own, so right-to-left words cannot turn the arrow around. */
export default function Change({ label, from, to, size }) {
  return (
    <View>
      <Hint>{label}</Hint>
      <View style={styles.ends}>
        <Hint style={styles.before}>{from}</Hint>
        <View style={styles.after}>
          <Hint>→</Hint>
          <Text variant='labelLarge' style={styles.words}>
            {to}
          </Text>
        </View>
      </View>
      <Hint>{size}</Hint>
    </View>
  )
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  before: { maxWidth: '100%', textDecorationLine: 'line-through' },
  after: { maxWidth: '100%', flexDirection: 'row', gap: space.xs },
  words: { flexShrink: 1 },
})
