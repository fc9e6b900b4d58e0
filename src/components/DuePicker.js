import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { dueAtTime, isSameDue } from '../domain/due'
import { previewCheckin } from '../domain/nextAsk'
import { quickOptions, tomorrowMorning } from '../domain/quickOptions'
import { capitalised } from '../i18n/phrases'
import { space } from '../theme/tokens'
import Button from './Button'
import Choice from './Choice'
import Hint from './Hint'
import MomentField from './MomentField'
import TintedCard from './TintedCard'
import { useAnnouncement } from './useAnnouncement'

/**
 * The quick options and the date-time picker, with what can be wrong about the chosen time.
 * `problem` is 'missing' or 'past'. `value` and `movedFrom` are dues.
 */
export default function DuePicker(props) {
  const {
    value,
    movedFrom,
    problem,
    leadMin,
    watch,
    format,
    onChange,
    onQuickOption = onChange,
    onUseTomorrow,
  } = props
  const { t } = useTranslation()
  const { now, zone } = format
  useAnnouncement(problem === 'past' && t('picker.past'))
  const checkin = previewCheckin(value, leadMin, watch)

  return (
    <View style={styles.picker}>
      <View style={styles.options}>
        {quickOptions({ now, zone, from: movedFrom }).map(({ key, due }) => (
          <Choice
            key={key}
            label={t(`picker.quick.${key}`)}
            caption={capitalised(key === 'hour' ? format.soon(due) : format.exact(due))}
            isChosen={Boolean(value) && isSameDue(due, value)}
            onPress={() => onQuickOption(due)}
          />
        ))}
      </View>
      <MomentField
        label={t('picker.label')}
        value={value && format.local(value)}
        format={format}
        onChange={moment => onChange(moment && dueAtTime(moment.toMillis()))}
      />
      <Hint isError>{problem === 'missing' && t('picker.missing')}</Hint>
      <Hint>{checkin?.isHeldPastDue && t('picker.held', { when: format.when(checkin.fireAt) })}</Hint>
      {problem === 'past' && (
        <TintedCard tint='cautionContainer'>
          <Text variant='bodyLarge' role='alert'>
            {t('picker.past')}
          </Text>
          <Button mode='contained' onPress={() => onUseTomorrow(tomorrowMorning(now, zone))}>
            {t('picker.useTomorrow')}
          </Button>
        </TintedCard>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: space.m },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
})
