export const payments = {
  title: 'Payment',
  simulated: 'Simulated payment',
  simulatedHint: 'No real money moves. Choose how this payment should go.',
  purpose: {
    order_one: 'For your order',
    order_other: 'For your {{count}} orders',
    topup: 'Wallet top-up',
    plan: 'Design plan',
  },
  pay: 'Pay {{amount, rupees}}',
  fail: 'Simulate a failure',
  close: 'Close without paying',
  failed: 'The payment failed',
  failedHint: 'Nothing was charged. You can try again.',
  done: {
    order: 'Paid {{amount, rupees}}',
    topup: '{{amount, rupees}} added to your wallet',
    plan: 'Paid {{amount, rupees}}',
  },
  over: {
    paid: { title: 'Payment received', text: '{{amount, rupees}} has been paid.' },
    late: {
      title: 'Your money is in your wallet',
      text: 'The payment came too late for what it was meant to buy, so all {{amount, rupees}} went to your wallet.',
    },
    closed: {
      title: 'This can no longer be paid',
      text: 'The order was cancelled, or its time to pay ran out. Nothing was charged.',
    },
  },
  viewOrder_one: 'View order',
  viewOrder_other: 'View orders',
  openWallet: 'Open wallet',
  continue: 'Continue',
}
