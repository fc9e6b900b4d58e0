import { Modal, Pressable, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import ConfirmDialogContent, { useDialogBoxStyle } from './ConfirmDialogContent'

// The web has its own version because importing react-native-dialog crashes a browser page.
export default function ConfirmDialog(props) {
  const { colors } = useTheme()
  const boxStyle = useDialogBoxStyle()
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onDecline}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.box, boxStyle]}>
          <ConfirmDialogContent {...props} />
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={props.onDecline} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { zIndex: 1 },
})
