import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import IconButton from '../../components/IconButton'

/** The app bar's button that opens Search. */
export default function SearchButton() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const navigation = useNavigation()
  return (
    <IconButton
      icon='magnify'
      label={t('search.title')}
      color={colors.onAppBar}
      onPress={() => navigation.navigate('Search')}
    />
  )
}
