import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Hint from '../../../components/Hint'
import Icon from '../../../components/Icon'
import { iconSize, space } from '../../../theme/tokens'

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

/** Draws what `describeRow` gives, except the note. `chevron` names an icon that follows the title. */
export default function RowWords({
  isSmall,
  title,
  chevron,
  time,
  changes,
  detail,
  remark,
  link,
  isLinkOnOwnLine,
}) {
  const { colors } = useTheme()
  const lines = [detail, remark].filter(Boolean)
  const textBeforeLink = link && !isLinkOnOwnLine && lines.pop()
  return (
    <View style={styles.words}>
      <View style={styles.headline}>
        <View style={[styles.title, styles.wrapping]}>
          <Text variant={isSmall ? 'bodyMedium' : 'titleMedium'} style={styles.wrapping}>
            {title}
          </Text>
          {chevron && <Icon name={chevron} size={iconSize.medium} color={colors.primary} />}
        </View>
        <Hint>{time}</Hint>
      </View>
      {changes.map((change, index) => (
        <Change key={index} {...change} />
      ))}
      {lines.map(line => (
        <Hint key={line}>{line}</Hint>
      ))}
      {link && (
        <Hint>
          {textBeforeLink && `${textBeforeLink} · `}
          <Text variant='labelLarge' style={{ color: colors.primary }}>
            {link}
          </Text>
        </Hint>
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
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  ends: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  before: { maxWidth: '100%', textDecorationLine: 'line-through' },
  after: { maxWidth: '100%', flexDirection: 'row', gap: space.xs },
})
