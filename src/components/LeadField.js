import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { leadsFor } from '../domain/commitment/lead'
import { capitalised } from '../i18n/phrases'
import { space } from '../theme/tokens'
import FieldButton from './FieldButton'
import Hint from './Hint'
import LeadPicker from './LeadPicker'
import Reveal from './Reveal'

/**
 * The lead as one field, whose options open in place. `description` is from describeLead.js.
 * Without `hasButton` only the options and the note are drawn, for a screen that has a button of its own.
 */
export default function LeadField({ due, value, description, isOpen, hasButton = true, onToggle, onChange }) {
  const { t } = useTranslation()
  const [noteOnArrival] = useState(description.note)
  const { words, note } = description
  const label = t('lead.label')

  function choose(leadMin) {
    onToggle()
    onChange(leadMin)
  }

  return (
    <Reveal cue={isOpen || (note !== noteOnArrival && note)} style={styles.field}>
      {hasButton && (
        <FieldButton
          label={label}
          text={capitalised(words)}
          icon={isOpen ? 'menu-up' : 'menu-down'}
          isOpen={isOpen}
          onPress={onToggle}
        />
      )}
      {isOpen && <LeadPicker label={label} leads={leadsFor(due)} due={due} value={value} onChange={choose} />}
      <Hint>{note}</Hint>
    </Reveal>
  )
}

const styles = StyleSheet.create({ field: { gap: space.s } })
