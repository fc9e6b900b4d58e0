import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { radius, space, TOUCH_TARGET } from '../../theme/tokens'
import Hint from '../Hint'
import StatusChips from '../StatusChips'
import { describeRow } from './describeRow'

/** From the screen's left edge to a card's content. */
export const CARD_INSET = space.m + space.l

// Text that would get less room than this, at normal size, takes a line of its own.
const MIN_TITLE_WIDTH = 150
const MIN_DETAILS_WIDTH = 100
// A title line is lower than a touch target, so its button reaches this far under the line below.
const TITLE_OVERLAP = space.l

const Title = ({ children, style }) => (
  <Text variant='titleMedium' numberOfLines={2} style={style}>
    {children}
  </Text>
)

/** A commitment's card. `line` replaces the details under its title. */
export const Row = memo(function Row({ commitment, view, line, isUnderToday, onOpen }) {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  return (
    <TouchableRipple
      role='button'
      borderless
      onPress={() => onOpen(commitment)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.line, styles.onlyLine]}>
        <View style={[styles.text, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Title>{commitment.title}</Title>
          <Hint numberOfLines={3}>{line ?? describeRow(commitment, view, isUnderToday)}</Hint>
        </View>
        <StatusChips commitment={commitment} format={view.format} />
      </View>
    </TouchableRipple>
  )
})

/**
 * A card with `Actions` under its title and the details beside them. A finger opens it anywhere. For a screen reader
 * or a keyboard only the title line is the button, because a button must not hold other buttons.
 */
export const RowWithActions = memo(function RowWithActions({ commitment, view, Actions, onOpen }) {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const open = () => onOpen(commitment)
  return (
    <TouchableRipple
      accessible={false}
      tabIndex={-1}
      borderless
      onPress={open}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View>
        <TouchableRipple role='button' onPress={open}>
          <View style={[styles.line, styles.titleLine]}>
            <Title style={[styles.text, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
              {commitment.title}
            </Title>
            <StatusChips hidesState commitment={commitment} format={view.format} />
          </View>
        </TouchableRipple>
        <View style={[styles.line, styles.actionsLine]}>
          <Actions commitment={commitment} />
          <View style={[styles.text, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
            <Hint variant='bodySmall' numberOfLines={3} style={styles.details}>
              {describeRow(commitment, view)}
            </Hint>
          </View>
        </View>
      </View>
    </TouchableRipple>
  )
})

const styles = StyleSheet.create({
  card: { marginHorizontal: space.m, marginVertical: space.xs, borderRadius: radius.card },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: space.xs,
    paddingLeft: CARD_INSET - space.m,
    paddingRight: space.m,
  },
  onlyLine: { paddingVertical: space.m },
  titleLine: { minHeight: TOUCH_TARGET, paddingTop: space.s, paddingBottom: TITLE_OVERLAP },
  actionsLine: { marginTop: -TITLE_OVERLAP, paddingBottom: space.xs },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  details: { textAlign: 'right' },
})
