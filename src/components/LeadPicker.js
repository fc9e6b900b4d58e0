import { StyleSheet } from 'react-native'
import { leadFor, leadsFor } from '../domain/commitment/lead'
import { capitalised, leadOf } from '../i18n/phrases'
import ChoiceGroup from './ChoiceGroup'

/** The leads on offer for a `due`, or with none those for a time. */
export default function LeadPicker({ due, value, ...props }) {
  const options = leadsFor(due).map(lead => ({ value: lead, label: capitalised(leadOf(lead, due)) }))
  return <ChoiceGroup options={options} value={leadFor(due, value)} choiceStyle={styles.half} {...props} />
}

const styles = StyleSheet.create({ half: { flexBasis: '45%' } })
