export const notifications = {
  channel: 'Orders and messages',
  turnOn: 'Turn on notifications',
  title: 'Notifications',
  why: {
    seller: 'Hear about new orders and messages while you are doing something else.',
    customer: 'Hear when an order moves or a shop replies.',
  },
  on: 'On for this device',
  blocked: {
    push: 'Off. Turn them on in your phone’s settings.',
    browser: 'Blocked. Allow them in your browser’s settings for this site.',
  },
}
