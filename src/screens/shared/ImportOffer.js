import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import Notice from '../../components/Notice'
import { selectOffersImport } from '../../redux/StorageSlice'

/** Explains an empty Active to someone whose commitments are on another phone. */
export default function ImportOffer() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!useSelector(selectOffersImport)) return null
  return (
    <Notice
      icon='cellphone-arrow-down'
      text={t('storage.elsewhere')}
      action={t('importing.title')}
      onAction={() => navigation.navigate('Import')}
    />
  )
}
