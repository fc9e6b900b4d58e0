/** Where a picker starts when nothing is chosen yet. */
export const nextFullHour = format => format.local(format.now).plus({ hours: 1 }).startOf('hour')
