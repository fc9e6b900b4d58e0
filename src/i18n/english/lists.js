export default {
  active: {
    title: 'Active',
    add: 'Add',
    empty: 'Nothing tracked yet — add your first commitment.',
    used: '{{used}} of {{limit}} free commitments used',
  },
  resolved: {
    title: 'Resolved',
    empty: 'Resolved commitments will appear here.',
    filter: 'Outcome',
    all: 'All',
    none: { done: 'Nothing is marked as done yet.', cancelled: 'Nothing was cancelled.' },
  },
  search: { title: 'Search', clear: 'Clear' },
  checkIn: { title: 'Check-in', details: 'Details' },
}
