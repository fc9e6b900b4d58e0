import { useNavigation } from '@react-navigation/native'

/** Goes back once, however often it is tapped while the screen slides away. */
export function useLeave() {
  const navigation = useNavigation()
  return () => navigation.isFocused() && navigation.goBack()
}
