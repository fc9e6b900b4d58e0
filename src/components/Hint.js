import { Text, useTheme } from 'react-native-paper'
import { useAnnouncement } from './useAnnouncement'

/** Secondary text. As an error it is red, and a screen reader says it when it appears. */
export default function Hint({ isError, style, children, ...props }) {
  const { colors } = useTheme()
  useAnnouncement(isError && children)
  if (!children) return null
  return (
    <Text
      variant='bodyMedium'
      style={[{ color: isError ? colors.error : colors.onSurfaceVariant }, style]}
      role={isError ? 'alert' : undefined}
      {...props}
    >
      {children}
    </Text>
  )
}
