import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'react-redux'
import { useAccount, useAccountActions } from '../../account/AccountContext'
import Button from '../../components/Button'
import Hint from '../../components/Hint'
import { selectImportPlan } from '../../redux/importThunks'
import { space } from '../../theme/tokens'
import AccountPage from '../shared/AccountPage'
import Preview from './Preview'

const WORDS = {
  ours: 'earlierVersions.ours',
  theirs: 'earlierVersions.theirs',
  conflict: { title: 'earlierVersions.conflict', help: 'importing.named.conflictHelp' },
  deleted: { title: 'earlierVersions.deleted', help: 'earlierVersions.deletedHelp' },
  reopened: { title: 'earlierVersions.reopened', help: 'earlierVersions.reopenedHelp' },
}

/** Import's preview, for the commitments that differ between the open account and hidden data that it has opened. */
export default function EarlierVersionsScreen({ navigation }) {
  const { t } = useTranslation()
  const store = useStore()
  const { earlierVersions } = useAccount()
  const { chooseEarlierVersions } = useAccountActions()
  // The list holds still while the choice is being saved, although the store already has the result.
  const [plan] = useState(() => selectImportPlan(store.getState(), earlierVersions))
  const [chosenIds, setChosenIds] = useState(new Set())
  const [status, setStatus] = useState('choosing')
  const isSaving = status === 'saving'
  const leave = () => navigation.isFocused() && navigation.goBack()

  function save() {
    if (isSaving) return
    setStatus('saving')
    const shown = plan.map(({ theirs }) => theirs)
    chooseEarlierVersions(shown, chosenIds).then(leave, () => setStatus('failed'))
  }

  const footer = (
    <View style={styles.footer}>
      <Hint isError>{status === 'failed' && t('earlierVersions.notSaved')}</Hint>
      <Button mode='contained' loading={isSaving} onPress={save}>
        {t('earlierVersions.save')}
      </Button>
    </View>
  )

  return (
    <AccountPage title={t('earlierVersions.title')} onBack={leave} footer={footer}>
      <Preview
        words={WORDS}
        plan={plan}
        chosenIds={chosenIds}
        onChoose={ids => isSaving || setChosenIds(ids)}
      />
    </AccountPage>
  )
}

const styles = StyleSheet.create({ footer: { padding: space.l, gap: space.xs } })
