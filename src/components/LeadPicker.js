import { StyleSheet } from 'react-native'
import { MAX_LEAD_MIN } from '../domain/limits'
import { capitalised, leadOf } from '../i18n/phrases'
import ChoiceGroup from './ChoiceGroup'

const LEAD_MINUTES = [0, 15, 30, 60, 180, MAX_LEAD_MIN]

export default function LeadPicker(props) {
  const options = LEAD_MINUTES.map(value => ({ value, label: capitalised(leadOf(value)) }))
  return <ChoiceGroup options={options} choiceStyle={styles.half} {...props} />
}

const styles = StyleSheet.create({ half: { flexBasis: '45%' } })
