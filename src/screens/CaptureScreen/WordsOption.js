import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Choice from '../../components/Choice'
import Hint from '../../components/Hint'
import { useAnnouncement } from '../../components/useAnnouncement'
import { isSameDue } from '../../domain/commitment/due'
import { capitalised, dotted } from '../../i18n/phrases'
import { space } from '../../theme/tokens'

const HEIGHT = 60

/** What the option takes of the sheet's height, with the gap above it. */
export const OPTION_ROOM = HEIGHT + space.s

/** The time found in the words, as a quick option. Where another due is set, it says which one Save would keep. */
export default function WordsOption({ found: { due, repeats }, chosen, format, onChoose }) {
  const { t } = useTranslation()
  const isChosen = Boolean(chosen) && isSameDue(due, chosen)
  const when = due.dueDay ? t('capture.wholeDay', { day: format.exact(due) }) : format.exact(due)
  const label = capitalised(
    format.daysAway(due) < 2 ? t('capture.nearDay', { day: format.day(due), when }) : when,
  )
  useAnnouncement(dotted(label, t('capture.fromWords')))
  return (
    <>
      <Choice
        icon='format-quote-open'
        label={label}
        caption={
          chosen && !isChosen ? t('capture.notTaken', { when: format.when(chosen) }) : t('capture.fromWords')
        }
        isChosen={isChosen}
        onPress={() => onChoose(due)}
        style={styles.option}
      />
      <Hint>{repeats && t('capture.repeats')}</Hint>
    </>
  )
}

const styles = StyleSheet.create({ option: { minHeight: HEIGHT } })
