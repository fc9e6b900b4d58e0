import Icons from '@expo/vector-icons/MaterialCommunityIcons'
import { iconSize } from '../theme/tokens'

/** An icon that screen readers skip, because the control around it has the label. */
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
