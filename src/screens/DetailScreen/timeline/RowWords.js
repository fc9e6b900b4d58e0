import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Hint from '../../../components/Hint'
import { space } from '../../../theme/tokens'

/** Before → after. Each side is a Text of its own, so that right-to-left words cannot turn the arrow around. */
function Change({ label, from, to, size }) {
  return (
    <View>
      <Hint>{label}</Hint>
      <View style={styles.ends}>
        <Hint style={styles.before}>{from}</Hint>
        <View style={styles.after}>
          {from && <Hint>→</Hint>}
          <Text variant='labelLarge' style={styles.wrapping}>
            {to}
          </Text>
        </View>
      </View>
      <Hint>{size}</Hint>
    </View>
  )
}

/** Draws what `describeRow` gives, except the note. */
export default function RowWords({ isSmall, title, time, changes, detail, remark, link }) {
  const { colors } = useTheme()
  const lastLine = remark || detail
  return (
    <View style={styles.words}>
      <View style={styles.headline}>
        <Text variant={isSmall ? 'bodyMedium' : 'titleMedium'} style={styles.wrapping}>
          {title}
        </Text>
        <Hint>{time}</Hint>
      </View>
      {changes.map((change, index) => (
        <Change key={index} {...change} />
      ))}
      <Hint>{remark && detail}</Hint>
      {link ? (
        <Hint>
          {lastLine && `${lastLine} · `}
          <Text variant='labelLarge' style={{ color: colors.primary }}>
            {link}
          </Text>
        </Hint>
      ) : (
        <Hint>{lastLine}</Hint>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingTop: space.xs, paddingBottom: space.s },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: space.xl,
    columnGap: space.s,
  },
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  ends: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  before: { maxWidth: '100%', textDecorationLine: 'line-through' },
  after: { maxWidth: '100%', flexDirection: 'row', gap: space.xs },
})
