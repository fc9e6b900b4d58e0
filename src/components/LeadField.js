import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { capitalised } from '../i18n/phrases'
import { space } from '../theme/tokens'
import FieldButton from './FieldButton'
import Hint from './Hint'
import LeadPicker from './LeadPicker'
import Reveal from './Reveal'

const asField = ({ label, words, ...props }) => (
  <FieldButton label={label} text={capitalised(words)} {...props} />
)

/**
 * The lead as one field, whose options open in place. `description` is from describeLead.js.
 * `renderOpener({ label, words, icon, isOpen, onPress })` draws something else in place of the field.
 */
export default function LeadField({ due, value, description, onChange, renderOpener = asField }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const [noteOnArrival] = useState(description.note)
  const { words, note } = description
  const label = t('lead.label')

  function toggle() {
    Keyboard.dismiss()
    setIsOpen(!isOpen)
  }

  function choose(leadMin) {
    setIsOpen(false)
    onChange(leadMin)
  }

  return (
    <Reveal cue={isOpen || (note !== noteOnArrival && note)} style={styles.field}>
      {renderOpener({ label, words, icon: isOpen ? 'menu-up' : 'menu-down', isOpen, onPress: toggle })}
      {isOpen && <LeadPicker label={label} due={due} value={value} onChange={choose} />}
      <Hint>{note}</Hint>
    </Reveal>
  )
}

const styles = StyleSheet.create({ field: { gap: space.s } })
