import { useMemo } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { space } from '../../theme/tokens'
import Heading from '../Heading'
import { Row, RowWithActions } from './Row'

function SectionTitle({ children }) {
  const { colors } = useTheme()
  return (
    <Heading variant='labelLarge' style={[styles.title, { color: colors.onSurfaceVariant }]}>
      {children}
    </Heading>
  )
}

// The list is flat, with each titled section as the item before its rows. A SectionList would destroy and rebuild a
// row that another section takes over, which in Search happens at most keystrokes.
const itemsOf = sections =>
  sections.reduce((items, section) => items.concat(section.title ? [section] : [], section.data), [])

function sectionAt(sections, index) {
  let end = 0
  return sections.find(({ title, data }) => index < (end += data.length + (title ? 1 : 0)))
}

/**
 * Cards under headings. A section is `{ key, data, title?, isToday?, Actions? }` and is never empty.
 * `view` is `selectListView`'s, and `lineOf` may give a row another second line. Other props go to the list.
 */
export default function CommitmentList({ sections, view, onOpen, lineOf, contentContainerStyle, ...list }) {
  const items = useMemo(() => itemsOf(sections), [sections])

  function renderItem({ item, index }) {
    const section = sectionAt(sections, index)
    if (item === section) return <SectionTitle>{section.title}</SectionTitle>
    const { Actions, isToday } = section
    if (Actions) return <RowWithActions commitment={item} view={view} Actions={Actions} onOpen={onOpen} />
    return <Row commitment={item} view={view} line={lineOf?.(item)} isUnderToday={isToday} onOpen={onOpen} />
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      contentContainerStyle={[styles.list, contentContainerStyle]}
      // An empty list has no row to take the focus, so it takes the focus itself for a keyboard to scroll it.
      tabIndex={items.length === 0 ? 0 : undefined}
      // FlatList switches this on for Android, although React Native warns that it can leave rows missing.
      removeClippedSubviews={false}
      initialNumToRender={10}
      windowSize={5}
      {...list}
    />
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.s },
  title: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.xs },
})
