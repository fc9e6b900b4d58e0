import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { TOUCH_TARGET } from '../theme/tokens'
import Icon from './Icon'

export default function IconButton({ icon, label, color, ...props }) {
  return (
    <TouchableRipple role='button' aria-label={label} borderless style={styles.button} {...props}>
      <Icon name={icon} color={color} />
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
