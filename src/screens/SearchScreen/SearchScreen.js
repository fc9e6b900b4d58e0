import { useDeferredValue, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import IconButton from '../../components/IconButton'
import { selectCommitment } from '../../redux/CommitmentsSlice'
import AccountPage from '../shared/AccountPage'
import Results from './Results'
import SearchField from './SearchField'

/** With `forWhomOf`, a commitment's id, it opens on that commitment's person. */
export default function SearchScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const person = useSelector(state => selectCommitment(state, route.params?.forWhomOf)?.forWhom)
  const [query, setQuery] = useState(person ?? '')
  const field = useRef(null)
  // The field is drawn first, on opening and at each letter, however much there is to sort and find.
  const sought = useDeferredValue(query, null)

  function clear() {
    setQuery('')
    field.current.focus()
  }

  return (
    <AccountPage
      ground='background'
      onBack={() => navigation.goBack()}
      title={<SearchField ref={field} value={query} onChangeText={setQuery} autoFocus={!person} />}
      actions={
        query !== '' && (
          <IconButton icon='close' label={t('search.clear')} color={colors.onAppBar} onPress={clear} />
        )
      }
    >
      {sought !== null && <Results query={sought} />}
    </AccountPage>
  )
}
