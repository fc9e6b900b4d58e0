import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular'
import { Roboto_400Regular_Italic } from '@expo-google-fonts/roboto/400Regular_Italic'
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium'
import Icons from '@expo/vector-icons/MaterialCommunityIcons'

export default { Roboto_400Regular, Roboto_400Regular_Italic, Roboto_500Medium, ...Icons.font }
