import { Modal, Pressable, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { radius, space } from '../theme/tokens'
import Button from './Button'
import Heading from './Heading'
import Hint from './Hint'

// Importing react-native-dialog crashes a browser page.
export default function ConfirmDialog({ title, body, confirm, decline, onConfirm, onDecline, other }) {
  const { colors } = useTheme()
  return (
    <Modal transparent aria-label={title} onRequestClose={onDecline}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.raised }]}>
          <Heading variant='titleLarge'>{title}</Heading>
          <Hint>{body}</Hint>
          <View style={[styles.buttons, other && styles.stacked]}>
            {other && <Button onPress={other.onPress}>{other.label}</Button>}
            <Button onPress={onDecline}>{decline}</Button>
            {confirm && (
              <Button onPress={onConfirm} textColor={colors.error}>
                {confirm}
              </Button>
            )}
          </View>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onDecline} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: space.xl },
  dialog: { zIndex: 1, borderRadius: radius.sheet, padding: space.xl, paddingBottom: space.m, gap: space.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.s },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-end', gap: 0 },
})
