import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/Button'
import Hint from '../../components/Hint'
import { TOUCH_TARGET } from '../../theme/tokens'

/** Save and Interpret. The offline hint takes Interpret's place, so Save stays put as the signal comes and goes. */
export default function Actions({ ai: { aiStatus, isManual, isWaiting, pickByHand }, onSave, onInterpret }) {
  const { t } = useTranslation()
  return (
    <>
      {isManual && (
        <Button mode='contained' onPress={onSave}>
          {t('common.save')}
        </Button>
      )}
      {aiStatus === 'ready' && (
        <Button mode={isManual ? 'text' : 'contained'} loading={isWaiting} onPress={onInterpret}>
          {t(isWaiting ? 'ai.reading' : 'capture.interpret')}
        </Button>
      )}
      {aiStatus === 'offline' && (
        <View style={styles.offline}>
          <Hint>{t('ai.offline')}</Hint>
        </View>
      )}
      {!isManual && <Button onPress={pickByHand}>{t('capture.byHand')}</Button>}
    </>
  )
}

const styles = StyleSheet.create({
  offline: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
})
