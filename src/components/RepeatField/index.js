import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { endKindOf } from '../../domain/commitment/repeatForm'
import { capitalised } from '../../i18n/phrases'
import { space } from '../../theme/tokens'
import FieldButton from '../FieldButton'
import Hint from '../Hint'
import Reveal from '../Reveal'
import RepeatEditor from './RepeatEditor'

/**
 * The pattern as one field, whose controls open in place. `value` is a repeat, or null for once, and `description`
 * is from describeRepeat.js. Without `hasButton` the screen has a button of its own, and the pattern is said in the
 * text below. Each new `attempt` to save brings a problem into view.
 */
export default function RepeatField(props) {
  const { due, value, description, format, attempt, isOpen, hasButton = true, onToggle, onChange } = props
  const { t } = useTranslation()
  const { words, dates, note, problem } = description
  // An end date or a count adds an input at the bottom, which may lie below the edge of the screen.
  const endWithInput = isOpen && value && endKindOf(value) !== 'never' && endKindOf(value)
  const saysPattern = value && !problem && (isOpen || !hasButton)

  return (
    <Reveal cue={isOpen && (value?.unit ?? true)} keepsStart style={styles.field}>
      {hasButton && (
        <FieldButton
          label={t('repeat.label')}
          text={capitalised(words)}
          icon={isOpen ? 'menu-up' : 'menu-down'}
          isError={Boolean(problem)}
          isOpen={isOpen}
          onPress={onToggle}
        />
      )}
      {isOpen && <RepeatEditor due={due} value={value} format={format} onChange={onChange} />}
      {(value || note) && (
        <Reveal cue={problem ? attempt : endWithInput}>
          <Hint isError>{problem}</Hint>
          <View aria-live='polite'>
            <Hint>{saysPattern && capitalised(words)}</Hint>
            <Hint>{dates}</Hint>
            <Hint>{note}</Hint>
          </View>
        </Reveal>
      )}
    </Reveal>
  )
}

const styles = StyleSheet.create({ field: { gap: space.s } })
