import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { quickOptions, tomorrowMorning } from '../domain/quickOptions'
import { heldPastDue } from '../domain/schedule'
import { toIso, toMs } from '../domain/time'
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
 * `problem` is 'missing' or 'past'; `quiet` is `{ settings, leadMin }` where a notification will be sent.
 */
export default function DuePicker(props) {
  const {
    value,
    movedFrom,
    problem,
    quiet,
    format,
    onChange,
    onQuickOption = onChange,
    onUseTomorrow,
  } = props
  const { t } = useTranslation()
  const { now, zone } = format
  useAnnouncement(problem === 'past' && t('due.past'))
  const isAhead = value && toMs(value) > now
  const held = isAhead && quiet && heldPastDue({ dueAt: value, leadMin: quiet.leadMin }, quiet.settings, now)

  return (
    <View style={styles.picker}>
      <View style={styles.options}>
        {quickOptions({ now, zone, dueAt: movedFrom }).map(({ key, dueAt }) => (
          <Choice
            key={key}
            label={t(`due.quick.${key}`)}
            caption={capitalised(key === 'hour' ? format.soon(dueAt) : format.exact(dueAt))}
            isChosen={dueAt === value}
            onPress={() => onQuickOption(dueAt)}
          />
        ))}
      </View>
      <MomentField
        label={t('due.label')}
        value={value && format.local(value)}
        format={format}
        onChange={moment => onChange(moment && toIso(moment.toMillis()))}
      />
      <Hint isError>{problem === 'missing' && t('due.missing')}</Hint>
      <Hint>{held && t('due.held', { when: format.when(held.fireAt) })}</Hint>
      {problem === 'past' && (
        <TintedCard tint='cautionContainer'>
          <Text variant='bodyLarge' role='alert'>
            {t('due.past')}
          </Text>
          <Button mode='contained' onPress={() => onUseTomorrow(tomorrowMorning(now, zone))}>
            {t('due.useTomorrow')}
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
