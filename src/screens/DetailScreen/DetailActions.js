import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native'
import { Menu, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import IconButton from '../../components/IconButton'
import { space, TOUCH_TARGET } from '../../theme/tokens'
import { useOverlayState } from '../shared/useOverlayState'

/** Drawn only while open: a closed Paper menu takes the focus, and shuts itself if opened too soon. */
function DetailMenu({ onShare, onDelete, onClose }) {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const { top } = useSafeAreaInsets()

  // Paper closes the menu on Android's Back, but lets the press go on to leave the screen as well.
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  const choose = action => () => {
    onClose()
    action()
  }

  return (
    <Menu
      visible
      onDismiss={onClose}
      overlayAccessibilityLabel={t('common.close')}
      anchor={{ x: width - space.s, y: top + TOUCH_TARGET + space.xs }}
      statusBarHeight={0}
    >
      <View role='menu'>
        <Menu.Item leadingIcon='share-variant-outline' title={t('detail.share')} onPress={choose(onShare)} />
        <Menu.Item leadingIcon='delete-outline' title={t('detail.delete')} onPress={choose(onDelete)} />
      </View>
    </Menu>
  )
}

/** The app bar's buttons: Edit, where it is given, and the menu. */
export default function DetailActions({ onEdit, ...menu }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isMenuOpen, setIsMenuOpen] = useOverlayState()
  return (
    <>
      {onEdit && (
        <IconButton icon='pencil' label={t('edit.title')} color={colors.onAppBar} onPress={onEdit} />
      )}
      <IconButton
        icon='dots-vertical'
        label={t('detail.more')}
        color={colors.onAppBar}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <DetailMenu {...menu} onClose={() => setIsMenuOpen(false)} />}
    </>
  )
}
