import { Text } from 'react-native-paper'

export default function Heading({ level = 2, variant = 'titleMedium', ...props }) {
  return <Text role='heading' aria-level={level} variant={variant} {...props} />
}
