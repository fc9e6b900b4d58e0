import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Hint from '../../components/Hint'
import MomentField from '../../components/MomentField'
import SettingRow from '../../components/SettingRow'
import { atTimeOfDay, timeOfDayOf } from '../../domain/time'

const LABELS = { quietStart: 'settings.quietStart', quietEnd: 'settings.quietEnd' }
const OFF = { quietStart: null, quietEnd: null }

// The pickers need a day to show a time on, and today may be one on which clocks skip an hour.
const DAY_WITHOUT_CLOCK_CHANGE = '2027-01-12T12:00:00Z'

export default function QuietHoursRow({ settings, format, onChoose }) {
  const { t } = useTranslation()
  // Equal times stay on screen beside their error, unsaved, so that a picker can pass through them.
  const [equalHours, setEqualHours] = useState(null)
  const hours = equalHours ?? { quietStart: settings.quietStart, quietEnd: settings.quietEnd }
  const isOn = hours.quietStart !== null

  function choose(next) {
    const isEqual = next.quietStart !== null && next.quietStart === next.quietEnd
    setEqualHours(isEqual ? next : null)
    if (!isEqual) onChoose(next)
  }

  return (
    <SettingRow
      icon='weather-night'
      title={t('settings.quiet')}
      help={t('settings.quietHelp')}
      isOn={isOn}
      onToggle={turnOn => choose(turnOn ? settings.lastQuietHours : OFF)}
    >
      {isOn && (
        <>
          {Object.keys(LABELS).map(field => (
            <MomentField
              key={field}
              mode='time'
              label={t(LABELS[field])}
              value={atTimeOfDay(format.local(DAY_WITHOUT_CLOCK_CHANGE), hours[field])}
              format={format}
              onChange={moment => moment && choose({ ...hours, [field]: timeOfDayOf(moment) })}
            />
          ))}
          <Hint isError>{equalHours && t('settings.quietEqual')}</Hint>
        </>
      )}
    </SettingRow>
  )
}
