import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { describeLead } from '../../components/describeLead'
import InlineButton from '../../components/InlineButton'
import LeadField from '../../components/LeadField'
import RepeatField from '../../components/RepeatField'
import { describeRepeat } from '../../components/RepeatField/describeRepeat'
import { useOpenField } from '../../components/useOpenField'
import WhoForField from '../../components/WhoForField'
import { capitalised } from '../../i18n/phrases'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { space } from '../../theme/tokens'

/** A small button that shows a field's value, and opens its options. */
function Opener({ icon, name, value, isOpen, onToggle }) {
  const { t } = useTranslation()
  const label = capitalised(value)
  return (
    <InlineButton
      icon={icon}
      label={label}
      aria-label={t('form.labelled', { label: name, value: label })}
      aria-expanded={isOpen}
      onPress={onToggle}
    />
  )
}

/** Who for, the lead and the repeat, each one tap away. A name that was typed by hand shows its field from the start. */
export default function Extras({ fields, isNameTyped, hasUnfitWords, attempt, onChange }) {
  const { t } = useTranslation()
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const openingOf = useOpenField()
  const [isNameOpened, setIsNameOpened] = useState(false)
  const showsName = isNameOpened || isNameTyped
  const { forWhom, due, leadMin, repeat } = fields
  const repeatDescription = describeRepeat(fields, { hasUnfitWords, format })
  const leadDescription = describeLead(repeatDescription.firstDue, leadMin, scheduleContext, format)

  return (
    <View style={styles.extras}>
      {showsName && (
        <WhoForField
          value={forWhom}
          attempt={attempt}
          onChangeText={name => onChange({ forWhom: name })}
          onFocus={() => setIsNameOpened(true)}
          autoFocus={isNameOpened}
          ground='raised'
        />
      )}
      <View style={styles.openers}>
        {!showsName && (
          <InlineButton
            icon='account-outline'
            label={forWhom ? t('common.forWhom', { name: forWhom }) : t('form.forWhom')}
            onPress={() => setIsNameOpened(true)}
          />
        )}
        <Opener
          icon='bell-outline'
          name={t('lead.label')}
          value={leadDescription.words}
          {...openingOf('lead')}
        />
        <Opener
          icon='repeat'
          name={t('repeat.label')}
          value={repeatDescription.brief}
          {...openingOf('repeat')}
        />
      </View>
      <LeadField
        due={due}
        value={leadMin}
        description={leadDescription}
        hasButton={false}
        onChange={lead => onChange({ leadMin: lead })}
        {...openingOf('lead')}
      />
      <RepeatField
        due={due}
        value={repeat}
        description={repeatDescription}
        format={format}
        attempt={attempt}
        hasButton={false}
        onChange={chosen => onChange({ repeat: chosen })}
        {...openingOf('repeat')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  extras: { marginTop: -space.s },
  openers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
})
