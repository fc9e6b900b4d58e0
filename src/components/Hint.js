import { Text, useTheme } from 'react-native-paper'

/** Secondary text. As an error it is red, and a screen reader says it when it appears. */
export default function Hint({ isError, style, children, ...props }) {
  const { colors } = useTheme()
  if (!children) return null
  return (
    <Text
      variant='bodyMedium'
      style={[{ color: isError ? colors.error : colors.onSurfaceVariant }, style]}
      {...(isError && { role: 'alert', 'aria-live': 'polite' })}
      {...props}
    >
      {children}
    </Text>
  )
}
