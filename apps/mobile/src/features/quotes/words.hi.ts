export const quotes = {
title: 'कोटेशन', quantity: 'मात्रा', total: 'कुल', readyBy: 'कब तक तैयार', validUntil: 'कब तक मान्य', status: { open: 'मान्य', ordered: 'ऑर्डर हुआ', expired: 'समय खत्म', withdrawn: 'वापस लिया' }, add: 'कार्ट में डालें', seeOrder: 'ऑर्डर देखें',
withdraw: {
button: 'वापस लें', title: 'यह कोटेशन वापस लें?', text: 'फिर ग्राहक इसे ऑर्डर नहीं कर पाएँगे।' },
form: {
title: 'कोटेशन भेजें', description: 'आप क्या छापेंगे', example: 'शादी के कार्ड, गोल्ड फ़ॉइल, लिफ़ाफ़े के साथ', totalHint: 'टैक्स समेत, डिलीवरी अलग से।', readyIn: 'कितने दिन में तैयार', validFor: 'कितने दिन मान्य', days: 'दिन', send: 'कोटेशन भेजें' },
}
