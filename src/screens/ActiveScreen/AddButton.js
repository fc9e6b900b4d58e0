import { useNavigation } from '@react-navigation/native'
import { createContext } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FAB, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { selectCanAdd } from '../../redux/commitmentThunks'
import { selectSnackbar } from '../../redux/SnackbarSlice'
import { space } from '../../theme/tokens'

const ADD_HEIGHT = 56

/** The height that the end of the list leaves free, so that its last row can scroll clear of Add. */
export const ADD_CLEARANCE = ADD_HEIGHT + 2 * space.l

/** Add's width, which grows with the text size. The rows keep their answer buttons out of that column. */
export const AddWidthContext = createContext(0)

/** The floating Add button. It never moves: while the snackbar shows, an empty strip holds that above it. */
export default function AddButton({ onWidth }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const navigation = useNavigation()
  const canAdd = useSelector(selectCanAdd)
  const showsSnackbar = useSelector(state => selectSnackbar(state) !== null)

  const add = () =>
    canAdd ? navigation.navigate('Capture') : navigation.navigate('Paywall', { reason: 'add' })

  return (
    <>
      {showsSnackbar && <View style={styles.strip} />}
      <View style={styles.corner} onLayout={({ nativeEvent }) => onWidth(nativeEvent.layout.width)}>
        <FAB
          icon='plus'
          label={t('active.add')}
          labelMaxFontSizeMultiplier={2}
          onPress={add}
          color={colors.onPrimary}
          style={{ backgroundColor: colors.primary }}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.l, bottom: space.l },
  strip: { height: ADD_HEIGHT + space.l },
})
