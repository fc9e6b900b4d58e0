import { useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Divider, useTheme } from 'react-native-paper'
import { radius, space } from '../theme/tokens'
import Button from './Button'
import Heading from './Heading'
import Hint from './Hint'

const MAX_WIDTH = 420
const MAX_SHARE_OF_HEIGHT = 0.8
// A button's label is one line, so past this size it would be cut off.
const MAX_BUTTON_FONT_SCALE = 2

/** The style of the dialog's box. It always fits the window, and has the theme's colour and not the platform's. */
export function useDialogBoxStyle() {
  const { colors } = useTheme()
  const { width, height } = useWindowDimensions()
  return {
    width: Math.min(width - 2 * space.l, MAX_WIDTH),
    maxHeight: height * MAX_SHARE_OF_HEIGHT,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  }
}

/** What both versions of ConfirmDialog draw inside that box. Long or large text scrolls, and the buttons stay. */
export default function ConfirmDialogContent({ title, body, confirm, decline, onConfirm, onDecline, other }) {
  const { colors } = useTheme()
  const [textHeight, setTextHeight] = useState(0)
  const [visibleHeight, setVisibleHeight] = useState(Infinity)
  const button = (label, onPress, textColor) => (
    <Button onPress={onPress} textColor={textColor} maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}>
      {label}
    </Button>
  )
  return (
    <>
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.words}
        onContentSizeChange={(width, height) => setTextHeight(height)}
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
      >
        <Heading variant='titleLarge'>{title}</Heading>
        <Hint>{body}</Hint>
      </ScrollView>
      {/* The line shows that the text goes on beneath it. */}
      {textHeight > visibleHeight + 1 && <Divider bold />}
      <View style={[styles.buttons, other && styles.stacked]}>
        {other && button(other.label, other.onPress)}
        {button(decline, onDecline)}
        {confirm && button(confirm, onConfirm, colors.error)}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginTop: space.xl },
  words: { paddingHorizontal: space.xl, gap: space.m },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.s,
    padding: space.m,
  },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-end' },
})
