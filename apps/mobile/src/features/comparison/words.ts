export const comparison = {
  title: 'Compare shops',
  sort: 'Sort by',
  sorts: { nearest: 'Nearest', cheapest: 'Cheapest', fastest: 'Fastest' },
  delivery: 'Total with',
  deliveries: { courier: 'With courier', collect: 'I will collect' },
  includes: {
    courier: 'With {{fee, shortRupees}} courier',
    collect: 'You collect it',
    transport: 'Plus transport',
  },
  present: 'Your choice',
  instead: '{{name}}: {{offered}}',
  lacking: '{{name}}: not as you chose',
  more: 'Show more shops',
  noLocation: {
    title: 'Where are you?',
    text: 'Shops are compared by how near they are.',
    choose: 'Choose a location',
  },
  none: { title: 'No shop in range prints this', text: 'Try another location.' },
}
