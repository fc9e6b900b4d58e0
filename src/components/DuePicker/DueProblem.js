import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { YEAR_LIMIT } from '../../domain/commitment/due'
import Button from '../Button'
import Hint from '../Hint'
import TintedCard from '../TintedCard'
import { useAnnouncement } from '../useAnnouncement'

const ERRORS = { missing: 'picker.missing', tooFar: 'picker.tooFar' }

/** Why a due was refused. One in the past gets a question, with its answer at hand. */
export default function DueProblem({ kind, onUseTomorrow }) {
  const { t } = useTranslation()
  useAnnouncement(kind === 'past' && t('picker.past'))
  if (kind !== 'past') return <Hint isError>{kind && t(ERRORS[kind], { year: YEAR_LIMIT })}</Hint>
  return (
    <TintedCard tint='cautionContainer'>
      <Text variant='bodyLarge' role='alert'>
        {t('picker.past')}
      </Text>
      <Button mode='contained' onPress={onUseTomorrow}>
        {t('picker.useTomorrow')}
      </Button>
    </TintedCard>
  )
}
