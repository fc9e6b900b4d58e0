import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Appbar, useTheme } from 'react-native-paper'
import { space } from '../theme/tokens'
import Heading from './Heading'
import IconButton from './IconButton'

/** `title` is text, or an element that takes its place. */
export default function AppBar({ title, onBack, actions }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  // Paper's own title has no heading level for screen readers.
  const heading = (
    <Heading
      level={1}
      variant='titleLarge'
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={{ color: colors.onAppBar }}
    >
      {title}
    </Heading>
  )
  return (
    <Appbar.Header mode='small' style={[styles.bar, { backgroundColor: colors.appBar }]}>
      {onBack && (
        <IconButton icon='arrow-left' label={t('common.back')} color={colors.onAppBar} onPress={onBack} />
      )}
      <Appbar.Content title={typeof title === 'string' ? heading : title} style={styles.title} />
      {actions}
    </Appbar.Header>
  )
}

const styles = StyleSheet.create({ bar: { height: 56 }, title: { marginLeft: space.m } })
