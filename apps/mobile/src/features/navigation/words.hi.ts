export const navigation = {
  appName: 'Printmarket',
  main: 'मेन्यू',
  demo: 'डेमो',
  tabs: {
    home: 'होम',
    design: 'डिज़ाइन',
    orders: 'ऑर्डर',
    chats: 'चैट',
    account: 'अकाउंट',
    dashboard: 'डैशबोर्ड',
    listings: 'लिस्टिंग',
    inbox: 'इनबॉक्स',
  },
  unread: '{{label}}, {{count}} बिना पढ़े',
  notFound: {
    title: 'पेज नहीं मिला',
    text: 'यह लिंक गलत है, या यह पेज हट चुका है।',
    home: 'होम पर जाएँ',
  },
  crashed: { title: 'कुछ गड़बड़ हो गई', text: 'आपने जो सेव किया था, वह सब सुरक्षित है।' },
}
