import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native'
import { Menu } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { space, TOUCH_TARGET } from '../../theme/tokens'

/** Drawn only while open: a closed Paper menu takes the focus, and shuts itself if opened too soon. */
export default function DetailMenu({ onShare, onDelete, onClose }) {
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
