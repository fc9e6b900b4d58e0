import { memo, useState } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { isRepeating } from '../../domain/commitment/state'
import { iconSize, radius, space, TOUCH_TARGET } from '../../theme/tokens'
import Hint from '../Hint'
import Icon from '../Icon'
import StatusChips from '../StatusChips'
import { describeRow, unansweredRoundInWords } from './describeRow'

/** From the screen's left edge to a card's content. */
export const CARD_INSET = space.m + space.l

// Text that would get less room than this, at normal size, takes a line of its own.
const MIN_TITLE_WIDTH = 130
const MIN_DETAILS_WIDTH = { oneOff: 100, repeating: 140 }
// A title line is lower than a touch target, so its button reaches this far under the line below.
const TITLE_OVERLAP = space.l

const Title = ({ children, style }) => (
  <Text variant='titleMedium' numberOfLines={2} style={style}>
    {children}
  </Text>
)

/**
 * The text under or beside a title. A repeating commitment has an icon, and may have a round with no answer.
 * Only a quotation is cut short, because the usual details end with the date, which must never be lost.
 */
function Details({ commitment, format, isAtEnd, isQuotation, children }) {
  const { colors } = useTheme()
  const look = isAtEnd ? { variant: 'bodySmall', style: styles.endText } : { style: styles.startText }
  const text = (
    <Hint numberOfLines={isQuotation ? 3 : undefined} {...look}>
      {children}
    </Hint>
  )
  if (!isRepeating(commitment)) return text
  return (
    <>
      <View style={[styles.withIcon, isAtEnd && styles.atEnd]}>
        <Icon name='repeat' size={iconSize.small} color={colors.onSurfaceVariant} />
        {text}
      </View>
      <Hint {...look}>{unansweredRoundInWords(commitment, format)}</Hint>
    </>
  )
}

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
          <Details isQuotation={Boolean(line)} commitment={commitment} format={view.format}>
            {line ?? describeRow(commitment, view, isUnderToday)}
          </Details>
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
  const detailsWidth = MIN_DETAILS_WIDTH[isRepeating(commitment) ? 'repeating' : 'oneOff']
  // The whole card shows a press, wherever it lands.
  const [isPressed, setIsPressed] = useState(false)
  const opens = {
    onPress: () => onOpen(commitment),
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
  }
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[styles.card, { backgroundColor: isPressed ? colors.surfaceVariant : colors.surface }]}
      {...opens}
    >
      <Pressable role='button' style={[styles.line, styles.titleLine]} {...opens}>
        <Title style={[styles.text, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>{commitment.title}</Title>
        <StatusChips hidesState commitment={commitment} format={view.format} />
      </Pressable>
      <View style={[styles.line, styles.actionsLine]}>
        <Actions commitment={commitment} />
        <View style={[styles.text, { flexBasis: detailsWidth * fontScale }]}>
          <Details isAtEnd commitment={commitment} format={view.format}>
            {describeRow(commitment, view)}
          </Details>
        </View>
      </View>
    </Pressable>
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
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // The icon follows right-aligned text, because before it a gap would open whenever the text wraps.
  atEnd: { flexDirection: 'row-reverse' },
  startText: { flexShrink: 1 },
  endText: { flexShrink: 1, textAlign: 'right' },
})
