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
import { PlanSummary } from './Summary'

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

function ConflictRow({ item: { ours, theirs, ifChosen }, isChosen, onChoose }) {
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

  const option = (label, caption, isFiles) => (
    <Choice
      role='radio'
      label={label}
      caption={caption}
      isChosen={isChosen === isFiles}
      onPress={() => onChoose(isFiles)}
      style={styles.option}
    />
  )
  return (
    <>
      <View style={styles.row}>
        <Text variant='bodyLarge'>{ours.title}</Text>
        <View role='radiogroup' aria-label={ours.title} style={styles.options}>
          {option(t('importing.thisPhones'), describe(ours, ours), false)}
          {option(t('importing.files'), describe(theirs, ifChosen), true)}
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

// These outcomes could undo something that the user did, so each commitment is named.
const NAMED_OUTCOMES = [
  {
    key: 'conflict',
    Row: ConflictRow,
    title: 'importing.named.conflict',
    help: 'importing.named.conflictHelp',
  },
  { key: 'deleted', Row: DeletedRow, title: 'importing.named.deleted', help: 'importing.named.deletedHelp' },
  {
    key: 'reopened',
    Row: ReopenedRow,
    title: 'importing.named.reopened',
    help: 'importing.named.reopenedHelp',
  },
]

/** What importing a file will do. `onChoose(id, isChosen)` hears whether the user wants the file's version. */
export default function Preview({ file, plan, chosenIds, onChoose }) {
  const { t } = useTranslation()
  const sections = useMemo(
    () =>
      NAMED_OUTCOMES.map(section => ({
        ...section,
        data: plan.filter(item => item.outcome === section.key),
      })).filter(({ data }) => data.length > 0),
    [plan],
  )
  return (
    <SectionList
      sections={sections}
      extraData={chosenIds}
      stickySectionHeadersEnabled={false}
      keyExtractor={item => item.theirs.id}
      ListHeaderComponent={<PlanSummary file={file} plan={plan} />}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <Heading>{t(section.title)}</Heading>
          <Hint>{t(section.help)}</Hint>
        </View>
      )}
      renderItem={({ item, section: { Row } }) => (
        <Row
          item={item}
          isChosen={chosenIds.has(item.theirs.id)}
          onChoose={isChosen => onChoose(item.theirs.id, isChosen)}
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
