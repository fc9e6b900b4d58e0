import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native'
import { Menu, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import IconButton from '../../components/IconButton'
import { space, TOUCH_TARGET } from '../../theme/tokens'
import { useOverlayState } from '../shared/useOverlayState'

/** The menu is mounted only while open, because a closed Paper menu takes the focus and can shut itself again. */
function DetailMenu({ onShare, onStop, onDelete, onClose }) {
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
        {onStop && <Menu.Item leadingIcon='repeat-off' title={t('detail.stop')} onPress={choose(onStop)} />}
        <Menu.Item leadingIcon='delete-outline' title={t('detail.delete')} onPress={choose(onDelete)} />
      </View>
    </Menu>
  )
}

/** The app bar's buttons: Edit, if there is an `onEdit`, and the menu. */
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
