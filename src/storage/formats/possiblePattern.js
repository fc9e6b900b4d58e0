const isBetween = (value, lowest, highest) => Number.isInteger(value) && value >= lowest && value <= highest
const isWeekday = value => isBetween(value, 1, 7)
const isRising = numbers => numbers.every((number, index) => index === 0 || number > numbers[index - 1])

function namesItsDays({ unit, weekdays, monthDay, nth, weekday }) {
  if (unit === 'week') return weekdays?.length > 0 && weekdays.every(isWeekday) && isRising(weekdays)
  if (nth != null) return (nth === -1 || isBetween(nth, 1, 4)) && isWeekday(weekday)
  return monthDay == null || monthDay === -1 || isBetween(monthDay, 1, 31)
}

/** Whether the calendar can count this pattern's rounds. Counting those of "every 0 days" would never end. */
export const isPossiblePattern = pattern => isBetween(pattern.every, 1, 10_000) && namesItsDays(pattern)
