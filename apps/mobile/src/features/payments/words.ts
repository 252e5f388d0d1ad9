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
  unanswered: 'The connection dropped while you were paying',
  unansweredHint:
    'Once it is back, this screen shows whether the payment went through. You cannot be charged twice.',
  gateway: {
    secure: 'You will pay by UPI, card or net banking on a secure page, and then come back here.',
    waiting: 'Waiting for your payment',
    waitingHint:
      'If you have paid, there is no need to pay again: this screen changes when your bank confirms it.',
    failedHint:
      'You can try again. If money has left your account, it will either reach us or go back to you.',
    check: 'I have paid: check now',
    notYet: 'Your bank has not confirmed a payment yet.',
    later: 'Close',
  },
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
      text_started:
        'The order was cancelled, or its time to pay ran out. If a payment of yours still reaches us, it will go to your wallet.',
    },
    expired: {
      title: 'The time to pay has run out',
      text: 'Nothing was charged. You can start again.',
      text_started: 'You can start again. If a payment of yours still reaches us, it will count.',
    },
    wrongAmount: {
      title: 'Your money is in your wallet',
      text: 'We received {{returned, rupees}} instead of {{amount, rupees}}, so it bought nothing, and all of it went to your wallet.',
    },
  },
  viewOrder_one: 'View order',
  viewOrder_other: 'View orders',
  openWallet: 'Open wallet',
  continue: 'Continue',
}
