import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import Button from '../../components/Button'
import TintedCard from '../../components/TintedCard'
import { moveRepeatsToLocalTime } from '../../redux/commitmentThunks'
import { selectFormat, selectZoneOffer } from '../../redux/selectors'
import { chooseSettings } from '../../redux/settingsThunks'
import { space } from '../../theme/tokens'

/** After a change of time zone, offers once to put timed repeats on the local clock. */
export default function ZoneOffer() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const offered = useSelector(selectZoneOffer)
  const time = useSelector(state => offered[0] && selectFormat(state).time(offered[0]))
  if (offered.length === 0) return null
  return (
    <TintedCard tint='secondaryContainer' style={styles.card}>
      <Text variant='bodyMedium'>
        {t('active.zoneOffer', { count: offered.length, title: offered[0].title, time })}
      </Text>
      <View style={styles.buttons}>
        <Button mode='contained' onPress={() => dispatch(moveRepeatsToLocalTime())}>
          {t('active.moveToLocalTime')}
        </Button>
        <Button onPress={() => dispatch(chooseSettings({ isZoneOfferDismissed: true }))}>
          {t('active.keepZone')}
        </Button>
      </View>
    </TintedCard>
  )
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.m, marginTop: space.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
})
