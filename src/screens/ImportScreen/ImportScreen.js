import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useStorage } from '../../account/AccountContext'
import Button from '../../components/Button'
import MessageCard from '../../components/MessageCard'
import { useAnnouncement } from '../../components/useAnnouncement'
import { MAX_FILE_MB, planImport } from '../../domain/importing'
import { selectAllCommitments } from '../../redux/CommitmentsSlice'
import { importCommitments } from '../../redux/importThunks'
import { space } from '../../theme/tokens'
import AccountPage from '../shared/AccountPage'
import Findings, { countTaken } from './Findings'

const REFUSALS = {
  foreign: 'importing.refusal.foreign',
  cut: 'importing.refusal.cut',
  empty: 'importing.refusal.empty',
  encoding: 'importing.refusal.encoding',
  newer: 'importing.refusal.newer',
  tooLarge: 'importing.refusal.tooLarge',
  unreadable: 'importing.refusal.unreadable',
}

export default function ImportScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { chooseExport, flush } = useStorage()
  const here = useSelector(selectAllCommitments)
  const [file, setFile] = useState(null)
  const [isBusy, setIsBusy] = useState(false)
  // The plan that was followed, once it has been.
  const [followed, setFollowed] = useState(null)
  const plan = useMemo(
    () => followed ?? (file?.commitments && planImport(file.commitments, here)),
    [file, followed, here],
  )
  const count = plan ? countTaken(plan) : 0
  const refusal = file?.refusal && t(REFUSALS[file.refusal], { megabytes: MAX_FILE_MB })
  useAnnouncement(refusal)

  async function choose() {
    if (isBusy) return
    setIsBusy(true)
    const chosen = await chooseExport()
    if (chosen) setFile(chosen)
    setIsBusy(false)
  }

  function take() {
    setFollowed(dispatch(importCommitments(file.commitments)))
    flush()
  }

  const footer = (
    <View style={styles.footer}>
      {followed ? (
        <Button mode='contained' onPress={() => navigation.popTo('Tabs', { screen: 'Active' })}>
          {t('importing.toActive')}
        </Button>
      ) : (
        <>
          {count > 0 && (
            <Button mode='contained' onPress={take}>
              {t('importing.take', { count })}
            </Button>
          )}
          <Button mode={count > 0 ? 'text' : 'contained'} loading={isBusy} onPress={choose}>
            {t(file ? 'importing.chooseAnother' : 'importing.choose')}
          </Button>
        </>
      )}
    </View>
  )

  return (
    <AccountPage title={t('importing.title')} onBack={() => navigation.goBack()} footer={footer}>
      <ScrollView>
        {!file && <MessageCard icon='import' message={t('importing.intro')} help={t('importing.promise')} />}
        {refusal && <MessageCard icon='file-alert-outline' message={refusal} help={file.name} />}
        {plan && <Findings file={file} plan={plan} isDone={Boolean(followed)} />}
      </ScrollView>
    </AccountPage>
  )
}

const styles = StyleSheet.create({ footer: { padding: space.l, gap: space.xs } })
