export default {
  appName: 'Commitment Tracker',
  question: 'Did you {{task}}?',
  notification: { hidden: 'Commitment check-in', channel: 'Check-ins' },
}
