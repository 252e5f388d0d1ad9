export const checkout = {
title: 'चेकआउट', address: 'डिलीवरी का पता', delivery: 'डिलीवरी', deliveryFrom: '{{shopName}} से डिलीवरी', payment: 'पेमेंट का तरीका', summary: 'ऑर्डर का ब्योरा', total: 'कुल', outOfRange: '{{shopName}} के {{radiusKm}} किमी के दायरे से बाहर',
courier: 'कूरियर', courierDetail: 'आपके पते तक। करीब {{kg}} किलो।', transport: 'ट्रांसपोर्ट', transportDetail: 'ऑटो, बस या ट्रक से। भाड़ा दुकान से चैट में तय होगा।', collect: 'दुकान से पिकअप', collectDetail: 'तैयार होने पर हम बता देंगे।', collectDetail_away: '{{distance}} दूर। तैयार होने पर हम बता देंगे।', free: 'मुफ़्त', agreedInChat: 'चैट में तय होगा',
methods: { online: 'ऑनलाइन', wallet: 'वॉलेट', offline: 'ऑफ़लाइन' }, onlineDetail: 'UPI, कार्ड या नेट बैंकिंग', onlineSimulated: 'इस डेमो में असली पैसे नहीं कटते', walletDetail: 'बैलेंस {{balance, rupees}}', offlineDetail: 'दुकान को सीधे कैश या UPI से दें', item: '{{qty, count}} × {{productName}}',
separateOrders: 'हर दुकान का ऑर्डर अलग बनेगा। पेमेंट एक ही बार होगा।', taxIncluded: 'टैक्स समेत', place: 'ऑर्डर करें', placed_one: 'ऑर्डर हो गया', placed_other: '{{count}} ऑर्डर हो गए', needsReach: 'डिलीवरी के दायरे का पता चुनें।', topUp: 'वॉलेट में पैसे डालें', blocked: { title: 'एक आइटम अब नहीं मिल रहा', cart: 'कार्ट खोलें' },
gone: {
title: 'चेकआउट के लिए कुछ नहीं', text: 'ये आइटम अब कार्ट में नहीं हैं। अभी ऑर्डर किया है तो वह आपके ऑर्डर में मिलेगा।', orders: 'अपने ऑर्डर देखें' },
}
