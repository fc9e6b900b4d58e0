import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { KeyboardAvoidingView } from './keyboard'
import { RevealingScroll } from './Reveal'

/** A whole screen that shrinks when the keyboard opens, so that the buttons at its bottom stay above the keyboard. */
export default function AboveKeyboard({ style, children }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView
      testID='above-keyboard'
      behavior='padding'
      // The keyboard covers the home bar, for which the content has left room already.
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, style]}
    >
      {children}
    </KeyboardAvoidingView>
  )
}

/** The part of such a screen that shrinks and scrolls. It keeps the focused field in view. */
export function ShrinkingScroll({ style, children }) {
  return (
    <RevealingScroll>
      {scroll => (
        <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={style} {...scroll}>
          {children}
        </ScrollView>
      )}
    </RevealingScroll>
  )
}

const styles = StyleSheet.create({ screen: { flex: 1 } })
