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

/** Asks before a password account takes over a platform account's data. Not a dialog, which a stray tap answers. */
export default function MoveDataScreen({ email, onAnswer }) {
  const { t } = useTranslation()
  const [chosen, setChosen] = useState(null)
  const [hasFailed, setHasFailed] = useState(false)

  async function answer(mayMove) {
    if (chosen !== null) return
    setChosen(mayMove)
    setHasFailed(false)
    await onAnswer(mayMove).catch(() => setHasFailed(true))
    setChosen(null)
  }

  const buttonFor = mayMove => ({ loading: chosen === mayMove, onPress: () => answer(mayMove) })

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
