export default {
  picker: {
    label: 'Due',
    pick: 'Pick a date and time',
    missing: 'Pick when it is due',
    past: 'Due date is in the past — use tomorrow 9:00?',
    useTomorrow: 'Use tomorrow 9:00',
    held: 'Quiet hours hold the check-in until {{when}}, after the due time',
    quick: { hour: '+1 h', tomorrow: 'Tomorrow 9:00', nextWeek: 'Next week' },
  },
  capture: {
    title: 'New commitment',
    words: 'What did you promise?',
    example: 'Call mum Sunday 6pm',
    manualExample: 'Send the proposal',
    missing: 'Type what you promised',
    interpret: 'Interpret',
    byHand: 'Pick a time by hand',
  },
  ai: {
    failed: "Couldn't read that — set details yourself",
    offline: 'AI needs a connection',
    reading: 'Reading…',
  },
  form: { title: 'Title', titleMissing: 'The title cannot be empty', forWhom: 'Who for' },
  confirm: { title: 'Is this right?', confirm: 'Confirm', editText: 'Edit text' },
  edit: {
    title: 'Edit',
    discardTitle: 'Discard your changes?',
    discardBody: 'They have not been saved.',
    discard: 'Discard',
    keep: 'Keep editing',
  },
}
