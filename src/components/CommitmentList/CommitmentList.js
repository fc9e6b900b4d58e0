import { SectionList, StyleSheet } from 'react-native'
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

const renderTitle = ({ section: { title } }) => (title ? <SectionTitle>{title}</SectionTitle> : null)

/**
 * Cards under headings. A section is `{ key, data, title?, isToday?, Actions? }` and is never empty.
 * `view` is `selectListView`'s, and `lineOf` may give a row another second line. Other props go to the list.
 */
export default function CommitmentList({ view, onOpen, lineOf, contentContainerStyle, ...list }) {
  return (
    <SectionList
      renderItem={({ item, section: { Actions, isToday } }) =>
        Actions ? (
          <RowWithActions commitment={item} view={view} Actions={Actions} onOpen={onOpen} />
        ) : (
          <Row commitment={item} view={view} line={lineOf?.(item)} isUnderToday={isToday} onOpen={onOpen} />
        )
      }
      renderSectionHeader={renderTitle}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.list, contentContainerStyle]}
      // An empty list has no row to take the focus, so it takes the focus itself for a keyboard to scroll it.
      tabIndex={list.sections.length === 0 ? 0 : undefined}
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
