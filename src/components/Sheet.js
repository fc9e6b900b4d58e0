import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, space } from '../theme/tokens'
import AboveKeyboard, { ShrinkingScroll } from './AboveKeyboard'
import Heading from './Heading'
import IconButton from './IconButton'

/** A bottom sheet that stays above the keyboard. `footer` stays in view while the rest scrolls. */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <AboveKeyboard style={{ backgroundColor: colors.backdrop }}>
      <Pressable
        testID='scrim'
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[styles.screen, { minHeight: insets.top + space.s }]}
      />
      <View
        role='dialog'
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: colors.raised, paddingBottom: insets.bottom + space.l }]}
      >
        <View style={styles.top}>
          <Heading variant='titleLarge' maxFontSizeMultiplier={1.4} style={styles.screen}>
            {title}
          </Heading>
          <IconButton
            icon='close'
            label={t('common.close')}
            color={colors.onSurfaceVariant}
            onPress={onClose}
          />
        </View>
        <ShrinkingScroll style={styles.content}>{children}</ShrinkingScroll>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </AboveKeyboard>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingTop: space.s,
  },
  content: { paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.s, gap: space.s },
  footer: { paddingHorizontal: space.l, paddingTop: space.s, gap: space.xs },
})
