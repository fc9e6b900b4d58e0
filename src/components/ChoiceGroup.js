import { StyleSheet, View } from 'react-native'
import { space } from '../theme/tokens'
import Choice from './Choice'

/** Radio buttons as chips. `options` is [{ value, label }]. */
export default function ChoiceGroup({ label, options, value, onChange, style, choiceStyle }) {
  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, style]}>
      {options.map(option => (
        <Choice
          key={option.value}
          role='radio'
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
          style={choiceStyle}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } })
