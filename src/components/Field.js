import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TextInput, useTheme } from 'react-native-paper'
import { lengthOf } from 'commitment-reader/wording'
import { radius, space, TOUCH_TARGET } from '../theme/tokens'
import Hint from './Hint'
import Reveal from './Reveal'

export const TEXT_BOX_HEIGHT = 80

// Text scrolls through an input's padding, so the room that keeps it off the label and the outline is a margin.
const BOX_MARGIN = space.m
const innerHeight = height => height - 2 * BOX_MARGIN

// The return key ends the typing instead of adding a line. `blurOnSubmit` is the web's name for `submitBehavior`.
const WRAPPING = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
  blurOnSubmit: true,
}

export const isTooLong = (text, limit) => lengthOf(text.trim()) > limit

/**
 * A labelled input with its error beneath. Text past `limit` is kept and refused, never cut off.
 * `wraps` is for one long line, and `multiline` for a box of text. Each new `attempt` to save brings an error into view.
 */
export default function Field(props) {
  const { label, value, error, limit, trailing, ground = 'surface', ...rest } = props
  const { wraps, attempt, minHeight = TEXT_BOX_HEIGHT, onFocus, onBlur, ...input } = rest
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const isOverLimit = isTooLong(value, limit)
  const problem = isOverLimit ? t('common.tooLong', { length: lengthOf(value.trim()), max: limit }) : error

  const trackFocus = (hasFocus, then) => event => {
    setIsFocused(hasFocus)
    then?.(event)
  }

  return (
    <Reveal
      cue={problem ? `${attempt} ${isOverLimit || error}` : isFocused}
      keepsStart={!problem}
      style={styles.field}
    >
      <View>
        <TextInput
          mode='outlined'
          label={label}
          aria-label={label}
          aria-invalid={Boolean(problem)}
          value={value}
          error={Boolean(problem)}
          outlineStyle={styles.outline}
          style={{ backgroundColor: colors[ground] }}
          contentStyle={[
            wraps && styles.growing,
            input.multiline && [styles.growing, styles.box, { minHeight: innerHeight(minHeight) }],
            trailing && styles.beforeTrailing,
          ]}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          {...(wraps && WRAPPING)}
          {...input}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <Hint isError>{problem}</Hint>
    </Reveal>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { borderRadius: radius.chip },
  // This makes a browser's field grow with its text, as a phone's does by itself.
  growing: { fieldSizing: 'content' },
  box: {
    maxHeight: innerHeight(2 * TEXT_BOX_HEIGHT),
    marginVertical: BOX_MARGIN,
    paddingTop: space.xs,
    paddingBottom: 0,
  },
  beforeTrailing: { marginRight: TOUCH_TARGET - space.m },
  trailing: { position: 'absolute', right: space.xs, bottom: 1 },
})
