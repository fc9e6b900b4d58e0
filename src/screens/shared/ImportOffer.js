import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import Button from '../../components/Button'
import Hint from '../../components/Hint'
import { selectOffersImport } from '../../redux/StorageSlice'
import { space } from '../../theme/tokens'

/** Explains an empty Active to someone whose commitments are on another phone. */
export default function ImportOffer() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!useSelector(selectOffersImport)) return null
  return (
    <View style={styles.offer}>
      <Hint style={styles.words}>{t('storage.elsewhere')}</Hint>
      <Button mode='outlined' onPress={() => navigation.navigate('Import')}>
        {t('importing.title')}
      </Button>
    </View>
  )
}

const styles = StyleSheet.create({
  offer: { alignItems: 'center', gap: space.m, paddingHorizontal: space.xl },
  words: { textAlign: 'center' },
})
