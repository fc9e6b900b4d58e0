import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useStorage } from '../../account/AccountContext'
import Button from '../../components/Button'
import MessageCard from '../../components/MessageCard'
import { useAnnouncement } from '../../components/useAnnouncement'
import { MAX_FILE_MB, planImport, resultOf } from '../../domain/importing/planImport'
import { selectAllCommitments } from '../../redux/CommitmentsSlice'
import { selectDeletedIds } from '../../redux/DeletedSlice'
import { importAndSave } from '../../redux/importThunks'
import { space } from '../../theme/tokens'
import AccountPage from '../shared/AccountPage'
import Preview from './Preview'
import { ImportedSummary, PlanSummary } from './Summary'

const REFUSALS = {
  foreign: 'importing.refusal.foreign',
  cut: 'importing.refusal.cut',
  empty: 'importing.refusal.empty',
  encoding: 'importing.refusal.encoding',
  newer: 'importing.refusal.newer',
  tooLarge: 'importing.refusal.tooLarge',
  unreadable: 'importing.refusal.unreadable',
  noRoom: 'importing.refusal.noRoom',
}

const WORDS = {
  ours: 'importing.thisPhones',
  theirs: 'importing.files',
  conflict: { title: 'importing.named.conflict', help: 'importing.named.conflictHelp' },
  deleted: { title: 'importing.named.deleted', help: 'importing.named.deletedHelp' },
  reopened: { title: 'importing.named.reopened', help: 'importing.named.reopenedHelp' },
}

export default function ImportScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { chooseExport, flush } = useStorage()
  const onPhone = useSelector(selectAllCommitments)
  const deletedIds = useSelector(selectDeletedIds)
  // This is what `chooseExport` gave. An import replaces its `commitments` with those `imported`, or with a `refusal`.
  const [file, setFile] = useState(null)
  const [chosenIds, setChosenIds] = useState(new Set())
  const [isChoosing, setIsChoosing] = useState(false)
  // The preview holds still during the import, although the store already has the file's commitments.
  const [planUnderWay, setPlanUnderWay] = useState(null)
  const plan = useMemo(
    () => planUnderWay ?? (file?.commitments && planImport(file.commitments, onPhone, deletedIds)),
    [planUnderWay, file, onPhone, deletedIds],
  )
  const count = plan ? plan.filter(item => resultOf(item, chosenIds)).length : 0
  const refusal = file?.refusal && t(REFUSALS[file.refusal], { megabytes: MAX_FILE_MB })
  const isBusy = isChoosing || Boolean(planUnderWay)
  useAnnouncement(refusal)

  async function chooseFile() {
    if (isBusy) return
    setIsChoosing(true)
    const chosen = await chooseExport()
    if (chosen) {
      setFile(chosen)
      setChosenIds(new Set())
    }
    setIsChoosing(false)
  }

  async function importFile() {
    if (isBusy) return
    setPlanUnderWay(plan)
    const { commitments, ...aboutFile } = file
    const imported = await dispatch(importAndSave(commitments, chosenIds, flush))
    setFile(imported ? { ...aboutFile, imported } : { ...aboutFile, refusal: 'noRoom' })
    setPlanUnderWay(null)
  }

  const footer = (
    <View style={styles.footer}>
      {file?.imported ? (
        <Button mode='contained' onPress={() => navigation.popTo('Tabs', { screen: 'Active' })}>
          {t('importing.toActive')}
        </Button>
      ) : (
        <>
          {count > 0 && (
            <Button mode='contained' loading={Boolean(planUnderWay)} onPress={importFile}>
              {t('importing.take', { count })}
            </Button>
          )}
          <Button mode={count > 0 ? 'text' : 'contained'} loading={isChoosing} onPress={chooseFile}>
            {t(file ? 'importing.chooseAnother' : 'importing.choose')}
          </Button>
        </>
      )}
    </View>
  )

  return (
    <AccountPage title={t('importing.title')} onBack={() => navigation.goBack()} footer={footer}>
      {plan ? (
        <Preview
          header={<PlanSummary file={file} plan={plan} />}
          words={WORDS}
          plan={plan}
          chosenIds={chosenIds}
          onChoose={ids => isBusy || setChosenIds(ids)}
        />
      ) : (
        <ScrollView>
          {!file && (
            <MessageCard icon='import' message={t('importing.intro')} help={t('importing.promise')} />
          )}
          {refusal && <MessageCard icon='file-alert-outline' message={refusal} help={file.name} />}
          {file?.imported && <ImportedSummary file={file} />}
        </ScrollView>
      )}
    </AccountPage>
  )
}

const styles = StyleSheet.create({ footer: { padding: space.l, gap: space.xs } })
