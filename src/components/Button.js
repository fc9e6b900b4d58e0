import { StyleSheet } from 'react-native'
import { Button as PaperButton } from 'react-native-paper'
import { TOUCH_TARGET } from '../theme/tokens'

/** Paper's button, tall enough for a thumb. */
export default function Button({ style, ...props }) {
  return <PaperButton style={[styles.button, style]} contentStyle={styles.content} {...props} />
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH_TARGET / 2 },
  content: { minHeight: TOUCH_TARGET },
})
