import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { isSameDue } from '../../domain/commitment/due'
import { quickOptions } from '../../domain/commitment/quickOptions'
import { capitalised } from '../../i18n/phrases'
import { space } from '../../theme/tokens'
import Choice from '../Choice'

const QUICK = {
  hour: { label: 'picker.quick.hour', wording: 'soon' },
  tomorrow: { label: 'picker.quick.tomorrow', wording: 'exactDay' },
  nextWeek: { label: 'picker.quick.nextWeek', wording: 'exact' },
}

/** The one-tap dues, each showing the time it gives. */
export default function QuickOptions({ value, movedFrom, format, onChoose }) {
  const { t } = useTranslation()
  return (
    <View style={styles.options}>
      {quickOptions({ now: format.now, zone: format.zone, from: movedFrom }).map(({ key, due }) => (
        <Choice
          key={key}
          label={t(QUICK[key].label)}
          caption={capitalised(format[QUICK[key].wording](due))}
          isChosen={Boolean(value) && isSameDue(due, value)}
          onPress={() => onChoose(due)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } })
