import { StyleSheet } from 'react-native'
import { DEFAULT_LEADS, leadFor } from '../domain/commitment/lead'
import { capitalised, leadOf } from '../i18n/phrases'
import ChoiceGroup from './ChoiceGroup'

/** A choice of `leads`, worded for a `due`. A lead that came from the user's words is listed among them. */
export default function LeadPicker({ leads = DEFAULT_LEADS, due, value, ...props }) {
  const chosen = leadFor(due, value)
  const options = [...new Set([...leads, chosen])]
    .sort((a, b) => a - b)
    .map(lead => ({ value: lead, label: capitalised(leadOf(lead, due)) }))
  return <ChoiceGroup options={options} value={chosen} choiceStyle={styles.half} {...props} />
}

const styles = StyleSheet.create({ half: { flexBasis: '45%' } })
