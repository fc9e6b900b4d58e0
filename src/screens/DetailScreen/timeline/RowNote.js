import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import Icon from '../../../components/Icon'
import { iconSize, radius, space } from '../../../theme/tokens'
import LinkedText from '../LinkedText'
import Rail from './Rail'

/** A note under its row. A screen reader is not told that it can be pressed, or it would not reach the links in it. */
export default function RowNote({ text, line, isUnderTitle, onPress }) {
  const { colors } = useTheme()
  const style = [styles.note, isUnderTitle && styles.underTitle, { backgroundColor: colors.surfaceVariant }]
  const content = (
    <View style={styles.content}>
      <Text variant='bodyMedium' style={styles.text}>
        <LinkedText text={text} />
      </Text>
      {onPress && (
        <Icon name='pencil-outline' size={iconSize.small} color={colors.primary} style={styles.pencil} />
      )}
    </View>
  )
  return (
    <View style={styles.row}>
      <Rail line={line} />
      {onPress ? (
        <TouchableRipple accessible={false} tabIndex={-1} borderless onPress={onPress} style={style}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: space.l },
  note: { flex: 1, marginTop: -space.xxs, marginBottom: space.m, borderRadius: radius.chip },
  underTitle: { marginTop: -space.m },
  content: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s },
  text: { flex: 1, minWidth: 0 },
  pencil: { marginTop: space.xxs },
})
