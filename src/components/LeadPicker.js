import { StyleSheet } from 'react-native'
import { leadsFor } from '../domain/lead'
import { capitalised, leadOf } from '../i18n/phrases'
import ChoiceGroup from './ChoiceGroup'

export default function LeadPicker(props) {
  const options = leadsFor(null).map(value => ({ value, label: capitalised(leadOf(value)) }))
  return <ChoiceGroup options={options} choiceStyle={styles.half} {...props} />
}

const styles = StyleSheet.create({ half: { flexBasis: '45%' } })
