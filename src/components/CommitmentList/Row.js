import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { radius, space } from '../../theme/tokens'
import Hint from '../Hint'
import StatusChips from '../StatusChips'
import { describeRow } from './describeRow'

// With less room than this for the words, the chip goes under them.
const WORDS_WIDTH = 170

/** A commitment's card. `line` replaces its second line, and `Actions` is drawn beside the chip, on a third. */
function Row({ commitment, view, line, isUnderToday, Actions, onOpen }) {
  const { colors } = useTheme()
  const open = () => onOpen(commitment)
  const card = [styles.card, { backgroundColor: colors.surface }]
  const chip = <StatusChips isSingle commitment={commitment} format={view.format} />
  const words = (
    <View style={styles.words}>
      <Text variant='titleMedium' numberOfLines={2}>
        {commitment.title}
      </Text>
      <Hint numberOfLines={3}>{line ?? describeRow(commitment, view, isUnderToday)}</Hint>
    </View>
  )

  if (!Actions) {
    return (
      <TouchableRipple role='button' borderless onPress={open} style={card}>
        <View style={[styles.line, styles.whole]}>
          {words}
          {chip}
        </View>
      </TouchableRipple>
    )
  }
  // A finger opens it anywhere. For a screen reader or a keyboard the words do, so that no button holds another.
  return (
    <TouchableRipple accessible={false} tabIndex={-1} borderless onPress={open} style={card}>
      <View>
        <TouchableRipple role='button' onPress={open} style={[styles.line, styles.top]}>
          {words}
        </TouchableRipple>
        <View style={[styles.line, styles.bottom]}>
          {chip}
          <Actions commitment={commitment} />
        </View>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.m, marginVertical: space.xs, borderRadius: radius.card },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.l,
    paddingRight: space.m,
  },
  whole: { paddingVertical: space.m },
  top: { paddingTop: space.m, paddingBottom: space.xs },
  bottom: { paddingBottom: space.m },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: WORDS_WIDTH, minWidth: 0 },
})

export default memo(Row)
