import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import Button from '../components/Button'
import Field, { isTooLong } from '../components/Field'
import Sheet from '../components/Sheet'
import { takesNote } from '../domain/commitment/notes'
import { MAX_LENGTH } from '../domain/commitment/text'
import { entryRowOf } from '../domain/history/timeline'
import { writeNote } from '../redux/commitmentThunks'
import { selectFormat } from '../redux/selectors'
import { NEW_NOTE, noteDraftDropped, noteTyped, selectNoteDrafts } from '../redux/WordDraftsSlice'
import { describeEvent } from './DetailScreen/timeline/describeEvent'
import { withCommitment } from './shared/withCommitment'

/** Edits an entry's note, or with no `eventId` writes a new one. What is typed stays as a draft until it is saved. */
function NoteScreen({ commitment, navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { id, eventId } = route.params
  const key = eventId ?? NEW_NOTE
  const drafts = useSelector(state => selectNoteDrafts(state, id))
  const format = useSelector(selectFormat)
  // The entry is kept as it was on arrival, since saving changes or removes it while the sheet fades.
  const [row] = useState(() => eventId && entryRowOf(commitment, eventId, format.zone))
  const event = row && takesNote(row.event) ? row.event : null
  const saved = event?.note ?? ''
  const [text, setText] = useState(Object.hasOwn(drafts, key) ? drafts[key] : saved)
  const isGone = Boolean(eventId) && !event
  const leave = () => navigation.goBack()

  // A link can name an entry that is gone.
  useEffect(() => {
    if (isGone) navigation.popTo('Detail', { id })
  }, [isGone, navigation, id])
  if (isGone) return null

  function type(next) {
    setText(next)
    dispatch(next.trim() === saved ? noteDraftDropped({ id, key }) : noteTyped({ id, key, text: next }))
  }

  function save(next) {
    if (isTooLong(next, MAX_LENGTH.note) || !navigation.isFocused()) return
    dispatch(writeNote(id, eventId, next))
    leave()
  }

  function discard() {
    dispatch(noteDraftDropped({ id, key }))
    leave()
  }

  const footer = (
    <>
      <Button mode='contained' onPress={() => save(text)}>
        {t('common.save')}
      </Button>
      {saved !== '' && text.trim() !== saved && <Button onPress={discard}>{t('note.discard')}</Button>}
      {saved !== '' && <Button onPress={() => save('')}>{t('note.remove')}</Button>}
    </>
  )
  const titleOfEntry = () =>
    event.kind === 'note' ? t('note.edit') : t('note.on', { entry: describeEvent(row, format).title })

  return (
    <Sheet title={event ? titleOfEntry() : t('timeline.addNote')} onClose={leave} footer={footer}>
      <Field
        label={t('note.label')}
        value={text}
        limit={MAX_LENGTH.note}
        onChangeText={type}
        multiline
        autoFocus
        ground='raised'
      />
    </Sheet>
  )
}

export default withCommitment(NoteScreen)
