import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { describeLead } from '../../components/describeLead'
import InlineButton from '../../components/InlineButton'
import LeadField from '../../components/LeadField'
import WhoForField from '../../components/WhoForField'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { space } from '../../theme/tokens'

/** Who for and the lead, each one tap away. */
function Extras({ forWhom, due, leadMin, attempt, onChange }) {
  const { t } = useTranslation()
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const [isAsked, setIsAsked] = useState(false)
  const showsName = isAsked || Boolean(forWhom)

  const renderOpener = ({ words, icon, isOpen, onPress }) => (
    <View style={styles.links}>
      {!showsName && (
        <InlineButton icon='account-outline' label={t('form.forWhom')} onPress={() => setIsAsked(true)} />
      )}
      <InlineButton
        icon='bell-outline'
        trailingIcon={icon}
        label={t('capture.lead', { lead: words })}
        aria-expanded={isOpen}
        onPress={onPress}
      />
    </View>
  )

  return (
    <View style={styles.extras}>
      {showsName && (
        <WhoForField
          value={forWhom ?? ''}
          attempt={attempt}
          onChangeText={name => onChange({ forWhom: name })}
          onFocus={() => setIsAsked(true)}
          autoFocus={isAsked}
          ground='raised'
        />
      )}
      <LeadField
        due={due}
        value={leadMin}
        description={describeLead(due, leadMin, scheduleContext, format)}
        onChange={lead => onChange({ leadMin: lead })}
        renderOpener={renderOpener}
      />
    </View>
  )
}

export default memo(Extras)

const styles = StyleSheet.create({
  extras: { marginTop: -space.s },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
})
