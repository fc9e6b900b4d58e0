import { Text, useTheme } from 'react-native-paper'

/** Words that say what tapping the row around them does. */
export default function Link({ children }) {
  const { colors } = useTheme()
  return (
    <Text variant='labelLarge' style={{ color: colors.primary }}>
      {children}
    </Text>
  )
}
