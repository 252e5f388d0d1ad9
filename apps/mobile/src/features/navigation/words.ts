export const navigation = {
  appName: 'Printmarket',
  main: 'Main',
  demo: 'Demo',
  tabs: {
    home: 'Home',
    design: 'Design',
    orders: 'Orders',
    chats: 'Chats',
    account: 'Account',
    dashboard: 'Dashboard',
    listings: 'Listings',
    inbox: 'Inbox',
  },
  unread: '{{label}}, {{count}} unread',
  notFound: {
    title: 'Page not found',
    text: 'This link is wrong, or what it led to has gone.',
    home: 'Go to Home',
  },
  crashed: { title: 'Something went wrong', text: 'Nothing that you saved has been lost.' },
}
