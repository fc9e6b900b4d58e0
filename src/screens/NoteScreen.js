import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import Button from '../components/Button'
import Field, { isTooLong } from '../components/Field'
import Sheet from '../components/Sheet'
import { takesNote } from '../domain/notes'
import { MAX_LENGTH } from '../domain/text'
import { writeNote } from '../redux/commitmentThunks'
import { useDiscardGuard } from './shared/useDiscardGuard'
import { withCommitment } from './shared/withCommitment'

function NoteScreen({ commitment, navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { eventId } = route.params
  const event = commitment.events.find(one => one.id === eventId && takesNote(one))
  const note = event?.note ?? ''
  const [text, setText] = useState(note)
  const leave = () => navigation.goBack()
  const { question, unasked } = useDiscardGuard(text.trim() !== note)

  // A link can name an entry that is gone.
  useEffect(() => {
    if (!event) navigation.popTo('Detail', { id: commitment.id })
  }, [event, navigation, commitment.id])
  if (!event) return null

  function save(next) {
    if (isTooLong(next, MAX_LENGTH.note)) return
    dispatch(writeNote(commitment.id, eventId, next))
    unasked(leave)
  }

  const footer = (
    <>
      <Button mode='contained' onPress={() => save(text)}>
        {t('common.save')}
      </Button>
      {note !== '' && <Button onPress={() => save('')}>{t('note.remove')}</Button>}
    </>
  )
  const title = t('note.title', { entry: t(`timeline.kind.${event.kind}`) })

  return (
    <>
      <Sheet title={title} onClose={leave} footer={footer}>
        <Field
          label={t('note.label')}
          value={text}
          limit={MAX_LENGTH.note}
          onChangeText={setText}
          multiline
          autoFocus
          ground='raised'
        />
      </Sheet>
      {question}
    </>
  )
}

export default withCommitment(NoteScreen)
