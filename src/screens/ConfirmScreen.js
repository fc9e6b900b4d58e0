import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import Button from '../components/Button'
import CommitmentForm from '../components/CommitmentForm'
import Hint from '../components/Hint'
import { selectDraft } from '../redux/DraftSlice'
import { selectFormat, selectQuietSettings } from '../redux/selectors'
import { selectSettings } from '../redux/SettingsSlice'
import { font } from '../theme/tokens'
import AccountPage from './shared/AccountPage'
import { useCapture } from './shared/useCapture'
import { useDiscardGuard } from './shared/useDiscardGuard'
import { useLeave } from './shared/useLeave'

export default function ConfirmScreen({ navigation }) {
  const { t } = useTranslation()
  const { defaultLeadMin } = useSelector(selectSettings)
  const quietSettings = useSelector(selectQuietSettings)
  const format = useSelector(selectFormat)
  const leave = useLeave()
  const capture = useCapture()
  // Kept as it was on arrival, since saving empties the draft while this screen slides away.
  const [{ text, interpretation }] = useState(useSelector(selectDraft))
  const asRead = { ...interpretation, forWhom: interpretation?.forWhom ?? '', leadMin: defaultLeadMin }
  const [fields, setFields] = useState(asRead)
  const { question, unasked } = useDiscardGuard(!shallowEqual(fields, asRead))

  // A reloaded page or a link has nothing to confirm.
  useEffect(() => {
    if (!interpretation) navigation.goBack()
  }, [interpretation, navigation])
  if (!interpretation) return null

  return (
    <AccountPage title={t('confirm.title')} onBack={leave}>
      <CommitmentForm
        fields={fields}
        quietSettings={quietSettings}
        format={format}
        saveLabel={t('confirm.confirm')}
        onChange={setFields}
        onSave={chosen => unasked(() => capture({ ...chosen, rawText: text, source: 'ai' }))}
        header={
          <Hint variant='bodyLarge' numberOfLines={3} style={styles.words}>
            {t('timeline.quoted', { text: text.trim() })}
          </Hint>
        }
      >
        <Button onPress={leave}>{t('confirm.editText')}</Button>
      </CommitmentForm>
      {question}
    </AccountPage>
  )
}

const styles = StyleSheet.create({ words: { fontFamily: font.italic } })
