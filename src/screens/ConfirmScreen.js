import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import Button from '../components/Button'
import CommitmentForm from '../components/CommitmentForm'
import Hint from '../components/Hint'
import { dueOf } from '../domain/due'
import { selectCaptureDraft } from '../redux/CaptureDraftSlice'
import { selectFormat, selectWatch } from '../redux/selectors'
import { selectSettings } from '../redux/SettingsSlice'
import { font } from '../theme/tokens'
import AccountPage from './shared/AccountPage'
import { useCapture } from './shared/useCapture'
import { useDiscardGuard } from './shared/useDiscardGuard'

export default function ConfirmScreen({ navigation }) {
  const { t } = useTranslation()
  const { defaultLeadMin } = useSelector(selectSettings)
  const watch = useSelector(selectWatch)
  const format = useSelector(selectFormat)
  const leave = () => navigation.goBack()
  const capture = useCapture()
  // Kept as it was on arrival, since saving empties the draft while this screen slides away.
  const [{ toConfirm }] = useState(useSelector(selectCaptureDraft))
  const [asRead] = useState(
    toConfirm && {
      title: toConfirm.title,
      forWhom: toConfirm.forWhom ?? '',
      due: toConfirm.dueAt && dueOf(toConfirm),
      leadMin: toConfirm.leadMin ?? defaultLeadMin,
    },
  )
  const [fields, setFields] = useState(asRead)
  const { question, unasked } = useDiscardGuard(!shallowEqual(fields, asRead))

  // A reloaded page or a link has nothing to confirm.
  useEffect(() => {
    if (!toConfirm) navigation.goBack()
  }, [toConfirm, navigation])
  if (!toConfirm) return null

  return (
    <AccountPage title={t('confirm.title')} onBack={leave}>
      <CommitmentForm
        fields={fields}
        watch={watch}
        format={format}
        saveLabel={t('confirm.confirm')}
        onChange={setFields}
        onSave={({ due, ...chosen }) =>
          unasked(() => capture({ ...chosen, ...due, rawText: toConfirm.rawText, source: toConfirm.source }))
        }
        header={
          <Hint variant='bodyLarge' numberOfLines={3} style={styles.words}>
            {t('timeline.quoted', { text: toConfirm.rawText.trim() })}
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
