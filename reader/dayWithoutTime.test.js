import { DateTime } from 'luxon'
import { dayWithoutTime } from './dayWithoutTime.js'
import { table } from './testing.js'

const at = time => DateTime.fromISO(`2027-03-10T${time}`, { zone: 'Asia/Kathmandu' })
const today = usualTime => time => dayWithoutTime(at('00:00'), at(time), usualTime).toFormat('d HH:mm')

table('today with no time, by the time now', today(), {
  '08:59': '10 09:00',
  '09:00': '10 17:00',
  '16:30': '10 17:30',
  '23:15': '10 23:59',
})

table('today with a usual time of 14:45', today({ hour: 14, minute: 45 }), {
  '12:00': '10 14:45',
  '15:00': '10 17:00',
})
