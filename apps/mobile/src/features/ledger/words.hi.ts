export const ledger = {
title: 'वॉलेट', balance: 'बैलेंस', balanceHint: 'इससे ऑर्डर और डिज़ाइन प्लान का पेमेंट करें। रिफ़ंड यहीं आते हैं।', history: 'लेन-देन', none: 'अभी कोई लेन-देन नहीं', noneHint: 'डाले गए पैसे, पेमेंट और रिफ़ंड यहाँ दिखेंगे।', moneyIn: '+{{amount, rupees}}', moneyOut: '−{{amount, rupees}}',
entry: {
topup: 'पैसे डाले', payment: 'डिज़ाइन प्लान', payment_order: 'ऑर्डर {{number}}', refund: 'पेमेंट वॉलेट में लौटा', refund_order: '{{number}} का रिफ़ंड', payout: 'आपके कार्ड या बैंक में लौटाए गए', credit: 'सपोर्ट ने जमा किए', credit_order: 'सपोर्ट ने {{number}} के लिए जमा किए' },
topUp: {
button: 'पैसे डालें', title: 'वॉलेट में पैसे डालें', amount: 'रकम, रुपये में', limit: 'एक बार में {{limit, shortRupees}} तक।', quick: 'आम रकम', continue: 'पेमेंट पर जाएँ', off: 'यहाँ वॉलेट में पैसे डालने की सुविधा नहीं है।' },
}
