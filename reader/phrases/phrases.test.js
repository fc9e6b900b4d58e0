import { all, parse, table } from '../testing.js'

const due = setting => phrase => parse(`oil the gate ${phrase}`, setting).due

table('named days', due(), {
  tomorrow: '2027-03-11 09:00',
  'the day after tomorrow': '2027-03-12 09:00',
  'on Saturday': '2027-03-13 09:00',
  'next Friday': '2027-03-19 09:00',
  'Thursday week': '2027-03-18 09:00',
  'two Sundays from now': '2027-03-21 09:00',
  'on the 9th': '2027-04-09 09:00',
  'Monday the 22nd': '2027-03-22 09:00',
  'before Saturday': '2027-03-12 09:00',
})

table('calendar dates', due(), {
  ...all('2027-04-06 09:00', [
    '6 April',
    'Apr. 6th',
    'April the sixth',
    '6/4',
    '06.04.2027',
    '2027-04-06',
    'by 6.4.',
  ]),
  'from the sixth to the ninth of May': '2027-05-06 09:00',
  '2 February': '2028-02-02 09:00',
  '29 Feb': '2028-02-29 09:00',
  'June first twenty twenty nine': '2029-06-01 09:00',
})

table('numeric dates in the United States', due({ timezone: 'America/Denver' }), {
  'by 6/4': '2027-06-04 09:00',
  'by 25/4': '2027-04-25 09:00',
})

table('clock times', due(), {
  ...all('2027-03-10 18:30', [
    '6:30pm',
    '630 p.m.',
    'at 18.30',
    '18h30',
    'at 1830',
    'at half six',
    'at six thirty',
  ]),
  'at twenty to five': '2027-03-10 16:40',
  'at quarter to 12 pm': '2027-03-10 11:45',
  '3ish': '2027-03-10 15:00',
  'Friday 0615': '2027-03-12 06:15',
  'Friday 11-1pm': '2027-03-12 11:00',
  'by midnight': '2027-03-11 00:00',
  'Saturday night at 1': '2027-03-14 01:00',
  'at 3pm EST': '2027-03-10 20:00',
  'Friday 6pm Tokyo time': '2027-03-12 09:00',
})

table('parts of the day', due(), {
  tonight: '2027-03-10 20:00',
  'this morning': '2027-03-10 11:59',
  'in the morning': '2027-03-11 09:00',
  'after lunch': '2027-03-10 13:00',
  'COB Friday': '2027-03-12 17:00',
  'first thing on Friday': '2027-03-12 08:00',
  'Friday evening at 8': '2027-03-12 20:00',
})

table('delays', due(), {
  'in 25m': '2027-03-10 11:45',
  'in two and a half hours': '2027-03-10 13:50',
  'in 1h15': '2027-03-10 12:35',
  'in a couple of days': '2027-03-12 09:00',
  'in 3 working days': '2027-03-15 09:00',
  'a fortnight on Friday': '2027-03-26 09:00',
  'Monday in two weeks': '2027-03-22 09:00',
  'three days before 2 May': '2027-04-29 09:00',
  'this time next week': '2027-03-17 11:20',
})

table('periods', due(), {
  'next week': '2027-03-15 09:00',
  'by the end of the week': '2027-03-12 09:00',
  'at the weekend': '2027-03-13 09:00',
  'after the weekend': '2027-03-15 09:00',
  'by EOM': '2027-03-31 09:00',
  'mid-May': '2027-05-15 09:00',
  'by the end of Q2': '2027-06-30 09:00',
  'on the last working day of July': '2027-07-30 09:00',
  'on the second Monday of next month': '2027-04-12 09:00',
})

table('holidays', due(), {
  'on Good Friday': '2027-03-26 09:00',
  'the Friday after Easter': '2027-04-02 09:00',
  'the Monday before Christmas': '2027-12-20 09:00',
  'Easter 2038': '2038-04-25 09:00',
  "on New Year's Eve": '2027-12-31 09:00',
  "on Mother's Day": '2028-03-26 09:00',
})

table('holidays that differ by country', due({ timezone: 'America/Toronto' }), {
  "on Mother's Day": '2027-05-09 09:00',
  'by Thanksgiving': '2027-10-11 09:00',
})

table('short forms and typos', due(), {
  ...all('2027-03-11 09:00', ['2mrw', 'tommorrow', 'thur', 'Thrsday', 'tmr am']),
  'nxt wk': '2027-03-15 09:00',
  'fri arvo': '2027-03-12 15:00',
  'in 24hrs': '2027-03-11 11:20',
})
