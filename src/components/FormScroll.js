import { StyleSheet } from 'react-native'
import { space } from '../theme/tokens'
import { KeyboardAwareScrollView } from './keyboard'
import { RevealingScroll } from './Reveal'

// Leaves room under the focused field for its error and the button that follows.
const ROOM_ABOVE_KEYBOARD = 96

export const renderKeyboardScroll = props => (
  <KeyboardAwareScrollView bottomOffset={ROOM_ABOVE_KEYBOARD} {...props} />
)

/** A padded column that scrolls, and keeps the focused field above the keyboard. */
export default function FormScroll({ style, children }) {
  const form = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, style],
    children,
  }
  return <RevealingScroll>{scroll => renderKeyboardScroll({ ...form, ...scroll })}</RevealingScroll>
}

const styles = StyleSheet.create({ content: { padding: space.l, gap: space.l } })
