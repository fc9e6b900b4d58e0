import { useState } from 'react'
import { dueAtTime, dueOnDay } from '../../domain/commitment/due'
import { atTimeOfDay, timeOfDayOf, toMs } from '../../domain/time'

/** "Any time that day". It can be ticked before a day is picked, and unticking it brings back the time that was set. */
export function useDayOrTime({ value, movedFrom, format, onChange }) {
  const [wantsDay, setWantsDay] = useState(Boolean(movedFrom?.dueDay))
  const [lastTime, setLastTime] = useState(null)
  const isDay = value ? Boolean(value.dueDay) : wantsDay
  const wholeDay = local => dueOnDay(local.toISODate(), format.now, format.zone)

  function pick(local) {
    setWantsDay(isDay)
    onChange(local && (isDay ? wholeDay(local) : dueAtTime(local.toMillis())))
  }

  function toggle() {
    setWantsDay(!isDay)
    if (!value) return
    const local = format.local(value)
    if (isDay) {
      const at = lastTime ? atTimeOfDay(local, lastTime).toMillis() : toMs(wholeDay(local).dueAt)
      return onChange(dueAtTime(at))
    }
    setLastTime(timeOfDayOf(local))
    onChange(wholeDay(local))
  }

  return { isDay, pick, toggle }
}
