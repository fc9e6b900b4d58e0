import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { iconSize, radius, space, TOUCH_TARGET } from '../theme/tokens'
import Icon from './Icon'

/** A low-emphasis button in a form, with an icon and a label. */
export default function InlineButton({ icon, trailingIcon, label, ...props }) {
  const { primary: color } = useTheme().colors
  return (
    <TouchableRipple role='button' borderless style={styles.button} {...props}>
      <View style={styles.content}>
        <Icon name={icon} size={iconSize.medium} color={color} />
        <Text variant='labelLarge' style={[styles.label, { color }]}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize.medium} color={color} />}
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', borderRadius: radius.chip },
  content: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.xs,
  },
  label: { flexShrink: 1 },
})
