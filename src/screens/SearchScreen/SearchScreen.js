import { useDeferredValue, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import IconButton from '../../components/IconButton'
import { selectCommitment } from '../../redux/CommitmentsSlice'
import AccountPage from '../shared/AccountPage'
import Results from './Results'
import SearchField from './SearchField'

/** With `forWhomOf`, a commitment's id, it lists the commitments made to that one's person, until the user types. */
export default function SearchScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const person = useSelector(state => selectCommitment(state, route.params?.forWhomOf)?.forWhom)
  const [typed, setTyped] = useState(null)
  const query = typed ?? person ?? ''
  const field = useRef(null)
  // Deferring the results lets the field show each letter at once, however much there is to search.
  const deferredQuery = useDeferredValue(query, null)

  function clear() {
    setTyped('')
    field.current.focus()
  }

  return (
    <AccountPage
      ground='background'
      onBack={() => navigation.goBack()}
      title={<SearchField ref={field} value={query} onChangeText={setTyped} autoFocus={!person} />}
      actions={
        query !== '' && (
          <IconButton icon='close' label={t('search.clear')} color={colors.onAppBar} onPress={clear} />
        )
      }
    >
      {deferredQuery !== null && <Results query={deferredQuery} person={typed === null ? person : null} />}
    </AccountPage>
  )
}
