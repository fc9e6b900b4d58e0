import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import Button from '../../components/Button'
import Hint from '../../components/Hint'
import Sheet from '../../components/Sheet'
import { dotted } from '../../i18n/phrases'
import { selectFormat } from '../../redux/selectors'

/** A sheet that names the deadline and the commitment it is about. With `onSave` it has Save, and `error` above it. */
export default function AnswerSheet({ title, commitment, error, onSave, onClose, children }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const footer = onSave && (
    <>
      <Hint isError>{error}</Hint>
      <Button mode='contained' onPress={onSave}>
        {t('common.save')}
      </Button>
    </>
  )
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Hint numberOfLines={3}>
        {dotted(t('due.at', { when: format.when(commitment) }), commitment.title)}
      </Hint>
      {children}
    </Sheet>
  )
}
