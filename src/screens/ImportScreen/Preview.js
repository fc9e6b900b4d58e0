import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet, View } from 'react-native'
import { Divider, Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import Choice from '../../components/Choice'
import Heading from '../../components/Heading'
import Hint from '../../components/Hint'
import SettingRow from '../../components/SettingRow'
import { isOpen } from '../../domain/commitment/state'
import { isDecision } from '../../domain/importing/combineVersions'
import { selectFormat } from '../../redux/selectors'
import { space } from '../../theme/tokens'

const DECISIONS = {
  created: 'importing.decision.created',
  done: 'importing.decision.done',
  skipped: 'importing.decision.skipped',
  not_yet: 'importing.decision.notYet',
  rescheduled: 'importing.decision.rescheduled',
  cancelled: 'importing.decision.cancelled',
  edited: 'importing.decision.edited',
  reopened: 'importing.decision.reopened',
}

// Returns a function that words how a version stands: "Open, due tomorrow, 10:00" or "Resolved today, 09:12".
function useStanding() {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  return commitment =>
    isOpen(commitment)
      ? t('importing.standing.open', { when: format.moment(commitment) })
      : t('importing.standing.resolved', { when: format.moment(commitment.resolvedAt) })
}

function ConflictRow({ item: { ours, theirs, byDefault, ifChosen }, words, isChosen, onChoose }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const standingOf = useStanding()

  function describe(version, result) {
    const { kind, at } = version.events.findLast(isDecision)
    return [
      version.title !== ours.title && t('importing.otherTitle', { title: version.title }),
      t(DECISIONS[kind], { when: format.moment(at) }),
      isOpen(result) ? standingOf(result) : t('importing.standing.inResolved'),
    ]
      .filter(Boolean)
      .join('\n')
  }

  const option = (label, caption, isTheirs) => (
    <Choice
      role='radio'
      label={label}
      caption={caption}
      isChosen={isChosen === isTheirs}
      onPress={() => onChoose(isTheirs)}
      style={styles.option}
    />
  )
  return (
    <>
      <View style={styles.row}>
        <Text variant='bodyLarge'>{ours.title}</Text>
        <View role='radiogroup' aria-label={ours.title} style={styles.options}>
          {option(t(words.ours), describe(ours, byDefault ?? ours), false)}
          {option(t(words.theirs), describe(theirs, ifChosen), true)}
        </View>
      </View>
      <Divider />
    </>
  )
}

function DeletedRow({ item: { theirs }, isChosen, onChoose }) {
  const standingOf = useStanding()
  return (
    <SettingRow
      icon='restore'
      title={theirs.title}
      help={standingOf(theirs)}
      isOn={isChosen}
      onToggle={onChoose}
    />
  )
}

function ReopenedRow({ item: { byDefault } }) {
  const standingOf = useStanding()
  return <SettingRow icon='flag-outline' title={byDefault.title} help={standingOf(byDefault)} />
}

const SECTIONS = [
  { key: 'conflict', Row: ConflictRow },
  { key: 'deleted', Row: DeletedRow },
  { key: 'reopened', Row: ReopenedRow },
]

/**
 * Names each commitment of an import's plan that could undo something that the user did, under the `header`.
 * `onChoose(chosenIds)` hears the Set of those for which the user wants the other version. `words` has the keys of the
 * strings: `ours` and `theirs` name the two versions, and each outcome has a `title` and a `help`.
 */
export default function Preview({ header, words, plan, chosenIds, onChoose }) {
  const { t } = useTranslation()
  const sections = useMemo(
    () =>
      SECTIONS.map(section => ({
        ...section,
        data: plan.filter(item => item.outcome === section.key),
      })).filter(({ data }) => data.length > 0),
    [plan],
  )
  const choose = (id, isChosen) =>
    onChoose(new Set(isChosen ? [...chosenIds, id] : [...chosenIds].filter(other => other !== id)))
  return (
    <SectionList
      sections={sections}
      extraData={chosenIds}
      stickySectionHeadersEnabled={false}
      keyExtractor={item => item.theirs.id}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <Heading>{t(words[section.key].title)}</Heading>
          <Hint>{t(words[section.key].help)}</Hint>
        </View>
      )}
      renderItem={({ item, section: { Row } }) => (
        <Row
          item={item}
          words={words}
          isChosen={chosenIds.has(item.theirs.id)}
          onChoose={isChosen => choose(item.theirs.id, isChosen)}
        />
      )}
    />
  )
}

// Two options stand side by side only where each gets this much width.
const OPTION_WIDTH = 150

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.l, paddingTop: space.l, gap: space.xs },
  row: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  option: { flexBasis: OPTION_WIDTH },
})
