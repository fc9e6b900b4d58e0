import { all, parse, table } from '../testing.js'

const due = setting => phrase => parse(`oil the hinge ${phrase}`, setting).due

table('named days', due(), {
  tomorrow: '2027-03-11 09:00',
  'the day after tomorrow': '2027-03-12 09:00',
  'on Saturday': '2027-03-13 09:00',
  'next Friday': '2027-03-19 09:00',
  'Thursday week': '2027-03-18 09:00',
  'two Sundays from now': '2027-03-21 09:00',
  'on the 9th': '2027-04-09 09:00',
  'Monday the 22nd': '2027-03-22 09:00',
  'tomorrow week': '2027-03-18 09:00',
  'the next working day': '2027-03-11 09:00',
  'the following day': '2027-03-11 09:00',
  'during the day': '2027-03-10 17:00',
  'this coming Wednesday': '2027-03-17 09:00',
  'on the 2nd of next month': '2027-04-02 09:00',
  'Monday 22': '2027-03-22 09:00',
  'on 23': '2027-03-23 09:00',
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
    '6.4.',
    '6. April',
    'the 6 th of April',
    'the sixth day of April',
    'April 6 of 2027',
    "6 April '27",
    '6 April 27',
    '6 - 4 - 2027',
    'on 20270406',
    'April sixth two thousand and twenty seven',
  ]),
  'from the sixth to the ninth of May': '2027-05-06 09:00',
  'by 24.10': '2027-10-24 09:00',
  'on 14-4': '2027-04-14 09:00',
  '2/4 at 9': '2027-04-02 09:00',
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
    '6 : 30 pm',
    '18:30:00',
    'at 6 30',
    '6:30p',
    '6.30',
    '6:30\u20137pm',
    '6\u200b:30pm',
  ]),
  'at twenty to five': '2027-03-10 16:40',
  'at quarter to 12 pm': '2027-03-10 11:45',
  'at 2-4': '2027-03-10 14:00',
  'morning 7:15': '2027-03-11 07:15',
  'around 4': '2027-03-10 16:00',
  'at sixteen hundred': '2027-03-10 16:00',
  'at four oh five': '2027-03-10 16:05',
  'at 12 noon': '2027-03-10 12:00',
  'at mid-day': '2027-03-10 12:00',
  'between 2 and 4 on Friday': '2027-03-12 14:00',
  'from 2 to 4 Friday': '2027-03-12 14:00',
  '3pm local time': '2027-03-10 15:00',
  'for the 3pm PT session at noon': '2027-03-10 12:00',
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
  'by Friday lunch': '2027-03-12 12:00',
  'over lunch': '2027-03-10 12:00',
  'evening at 8': '2027-03-10 20:00',
  'before bed': '2027-03-10 22:00',
  'by the end of Friday': '2027-03-12 17:00',
  '8 in the evening': '2027-03-10 20:00',
  'COB Friday': '2027-03-12 17:00',
  'first thing on Friday': '2027-03-12 08:00',
  'Friday evening at 8': '2027-03-12 20:00',
})

table('delays', due(), {
  'in 25m': '2027-03-10 11:45',
  'in two and a half hours': '2027-03-10 13:50',
  '40m': '2027-03-10 12:00',
  'in 10': '2027-03-10 11:30',
  'within the hour': '2027-03-10 12:20',
  'in half an hour': '2027-03-10 11:50',
  'in a quarter of an hour': '2027-03-10 11:35',
  'in three quarters of an hour': '2027-03-10 12:05',
  '2 hours from now': '2027-03-10 13:20',
  'the day before 2 May': '2027-05-01 09:00',
  '3 days after 2 May': '2027-05-05 09:00',
  'in 1h15': '2027-03-10 12:35',
  'in a couple of days': '2027-03-12 09:00',
  'in a few days': '2027-03-13 09:00',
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
  midweek: '2027-03-10 17:00',
  'EOW next week': '2027-03-19 09:00',
  'in June': '2027-06-01 09:00',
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

table(
  'holidays in India and Australia',
  timezone => ['on Independence Day', "on Father's Day"].map(due({ timezone })),
  {
    'Asia/Kolkata': ['2027-08-15 09:00', '2027-06-20 09:00'],
    'Australia/Perth': ['2027-07-04 09:00', '2027-09-05 09:00'],
  },
)

table('short forms and typos', due(), {
  ...all('2027-03-11 09:00', ['2mrw', 'tommorrow', 'thur', 'Thrsday', 'tmr am']),
  'nxt wk': '2027-03-15 09:00',
  'fri arvo': '2027-03-12 15:00',
  'in 24hrs': '2027-03-11 11:20',
})
