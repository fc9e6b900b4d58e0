import Icons from '@expo/vector-icons/MaterialCommunityIcons'
import { iconSize } from '../theme/tokens'

/** Icons never speak for themselves: the control around them has the words. */
export default function Icon({ name, color, size = iconSize.large, style }) {
  return (
    <Icons
      name={name}
      color={color}
      size={size}
      style={[{ lineHeight: size }, style]}
      allowFontScaling={false}
      selectable={false}
      aria-hidden
    />
  )
}
