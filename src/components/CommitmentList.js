import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { MINUTE } from '../domain/time'
import { dotted } from '../i18n/phrases'
import { radius, space } from '../theme/tokens'
import Hint from './Hint'
import StatusChips from './StatusChips'

const CLEAR_OF_ADD_BUTTON = 88

// The clock is read at each change, but a row's words can differ only from one minute to the next.
const clockFace = ({ now, zone, uses24h }) => `${Math.floor(now / MINUTE)} ${zone} ${uses24h}`
const looksTheSame = (a, b) =>
  a.commitment === b.commitment && a.onOpen === b.onOpen && clockFace(a.format) === clockFace(b.format)

const Row = memo(function Row({ commitment, format, onOpen }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { title, forWhom, resolvedAt } = commitment
  return (
    <TouchableRipple
      role='button'
      borderless
      onPress={() => onOpen(commitment)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.content}>
        <View>
          <Text variant='titleMedium' numberOfLines={2}>
            {title}
          </Text>
          <Hint numberOfLines={2}>
            {dotted(
              format.stamp(resolvedAt ?? commitment),
              forWhom && t('common.forWhom', { name: forWhom }),
            )}
          </Hint>
        </View>
        <StatusChips commitment={commitment} format={format} />
      </View>
    </TouchableRipple>
  )
}, looksTheSame)

export default function CommitmentList({ commitments, format, onOpen, empty }) {
  return (
    <FlatList
      data={commitments}
      renderItem={({ item }) => <Row commitment={item} format={format} onOpen={onOpen} />}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.list}
      initialNumToRender={7}
      windowSize={5}
    />
  )
}

const styles = StyleSheet.create({
  list: { paddingTop: space.s, paddingBottom: CLEAR_OF_ADD_BUTTON },
  card: { marginHorizontal: space.m, marginVertical: space.xs, borderRadius: radius.card },
  content: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
})
