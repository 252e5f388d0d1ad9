export const cart = {
title: 'कार्ट', button_one: 'कार्ट, {{count}} आइटम', button_other: 'कार्ट, {{count}} आइटम',
empty: {
title: 'आपका कार्ट खाली है', text: 'प्रोडक्ट और दुकान चुनें, वह आपको यहीं मिलेगा।', browse: 'प्रोडक्ट देखें' },
subtotal: 'सबटोटल', beforeDelivery: 'डिलीवरी अलग से', checkOut: 'चेकआउट करें', checkOutShop: 'सिर्फ़ इस दुकान का चेकआउट', unavailable: 'यह अब वैसा नहीं मिल रहा जैसा आपने चुना था।', quoteClosed: 'यह कोटेशन अब मान्य नहीं है। दुकान से नया माँगें।', attach: 'आर्टवर्क बदलें', noArtwork: 'आर्टवर्क नहीं है। डिज़ाइन दुकान को बनाना होगा।', addArtwork: 'जोड़ें', addArtworkTo: '{{name}} में आर्टवर्क जोड़ें', addMore: 'और प्रोडक्ट जोड़ें', removeFirst: 'जो आइटम नहीं मिल रहे, पहले उन्हें हटाएँ या बदलें।',
editItem: '{{name}} बदलें', removeItem: '{{name}} हटाएँ', removeTitle: '{{name}} हटाएँ?', removeText: 'आपका आर्टवर्क डिज़ाइन लाइब्रेरी में रहेगा।', fewer: 'कम', more: 'ज़्यादा', largerForLess: '{{qty, count}} लेना सस्ता पड़ेगा: {{total, rupees}}।', take: '{{qty, count}} कर दें',
customise: {
title: 'कस्टमाइज़ करें', quantity: 'मात्रा', usualQuantities: 'आम मात्राएँ', minimum: 'कम से कम {{qty, count}}', artwork: 'आर्टवर्क', artworkHint: 'ज़रूरी नहीं। न हो तो दुकान डिज़ाइन बनाकर प्रूफ़ भेज सकती है।', twoSidedHint: 'दोनों तरफ़ की एक PDF भेजें, या हर तरफ़ की अलग फ़ाइल।', front: 'आगे', back: 'पीछे', file: 'आपका डिज़ाइन',
notes: 'दुकान के लिए नोट', notesExample: 'छपाई से पहले कुछ बताना हो तो लिखें', notesLeft: '{{count}} अक्षर बाकी', total: 'आइटम की कीमत', each: '{{each, rupees}} प्रति पीस', noPrice: 'मात्रा डालें', add: 'कार्ट में डालें', update: 'कार्ट अपडेट करें', plus: '+{{amount, shortRupees}}', minus: '−{{amount, shortRupees}}', once: '{{change}} एक बार',
changesPer: {
piece: 'कीमत का फ़र्क हर पीस पर है।', sqft: 'कीमत का फ़र्क हर वर्ग फ़ुट पर है।' },
noPriceBySize: 'साइज़ और मात्रा जाँचें',
holdUp: {
checking: 'फ़ाइल की जाँच हो रही है…', needs_tick: 'फ़ाइल की कमी ठीक करें, या “फिर भी छापें” पर टिक करें।' } },
size: {
width: 'चौड़ाई', height: 'ऊँचाई', unit: 'यूनिट', usual: 'आम साइज़', units: { ft: 'फ़ुट', in: 'इंच', mm: 'मिमी' }, rate: '{{basePrice, shortRupees}} प्रति वर्ग फ़ुट।', rateAndMinimum: '{{basePrice, shortRupees}} प्रति वर्ग फ़ुट, और कम से कम {{minCharge, shortRupees}}।' },
serials: {
first: 'पहला बिल नंबर', last: 'आखिरी नंबर {{last}} होगा।', none: 'खाली छोड़ेंगे तो बिल पर नंबर नहीं छपेंगे।' },
again: {
keepProof: 'पिछली बार मंज़ूर किया डिज़ाइन ही छापें', differs: 'इस दुकान पर बिल्कुल वही काम नहीं होता। कृपया जाँचें: {{names}}।', gone: 'वह दुकान अब यह नहीं छापती। ये दुकानें छापती हैं, और आपके विकल्प और आर्टवर्क साथ रहेंगे।' },
}
