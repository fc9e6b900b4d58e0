import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import Button from '../components/Button'
import FormScroll from '../components/FormScroll'
import Heading from '../components/Heading'
import Hint from '../components/Hint'
import Page from '../components/Page'
import { space } from '../theme/tokens'

/**
 * Asks before a password account takes over the data of an Apple or Google account.
 * It is a whole screen because a stray tap beside a dialog would answer the question.
 */
export default function MoveDataScreen({ email, onAnswer }) {
  const { t } = useTranslation()
  const [chosen, setChosen] = useState(null)
  const [hasFailed, setHasFailed] = useState(false)

  async function answer(agreesToMove) {
    if (chosen !== null) return
    setChosen(agreesToMove)
    setHasFailed(false)
    await onAnswer(agreesToMove).catch(() => setHasFailed(true))
    setChosen(null)
  }

  const buttonFor = agreesToMove => ({
    loading: chosen === agreesToMove,
    onPress: () => answer(agreesToMove),
  })

  return (
    <Page title={t('appName')}>
      <FormScroll>
        <Heading variant='headlineSmall' style={styles.heading}>
          {t('moveData.title')}
        </Heading>
        <Text variant='bodyLarge'>{t('moveData.body', { email })}</Text>
        <Hint>{t('moveData.help')}</Hint>
        <Hint isError>{hasFailed && t('error.unknown')}</Hint>
        <Button mode='contained' {...buttonFor(true)}>
          {t('moveData.move')}
        </Button>
        <Button mode='outlined' {...buttonFor(false)}>
          {t('moveData.leave')}
        </Button>
      </FormScroll>
    </Page>
  )
}

const styles = StyleSheet.create({ heading: { marginTop: space.l } })
