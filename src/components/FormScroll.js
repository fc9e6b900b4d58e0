import { StyleSheet } from 'react-native'
import { space } from '../theme/tokens'
import { KeyboardAwareScrollView } from './keyboard'

// Leaves room under the focused field for its error and the button that follows.
const ROOM_ABOVE_KEYBOARD = 96

export const renderKeyboardScroll = props => (
  <KeyboardAwareScrollView bottomOffset={ROOM_ABOVE_KEYBOARD} {...props} />
)

/** A padded column that scrolls, and keeps the focused field above the keyboard. */
export default function FormScroll({ style, children }) {
  return renderKeyboardScroll({
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, style],
    children,
  })
}

const styles = StyleSheet.create({ content: { padding: space.l, gap: space.l } })
