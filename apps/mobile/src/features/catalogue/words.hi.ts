export const catalogue = {
hello: 'नमस्ते, {{name}}', categories: 'आपको क्या छपवाना है?', search: 'प्रोडक्ट और दुकानें खोजें', searchTitle: 'खोजें', designShortcut: 'AI डिज़ाइन', designShortcutDetail: 'एक वाक्य से चार डिज़ाइन', ordersShortcut: 'आपके ऑर्डर', ordersShortcutDetail: 'ट्रैक करें या रसीद पाएँ',
products: 'प्रोडक्ट', shops: 'दुकानें', nearbyShops: 'आपके पास की प्रिंटिंग दुकानें', topShops: 'सबसे अच्छी रेटिंग वाली दुकानें', categoryShops: 'इन्हें छापने वाली दुकानें', chooseShop: 'दुकान चुनें', distance: 'दूरी', anyDistance: 'कोई भी दूरी', km: '{{km}} किमी',
from_one: '{{total, shortRupees}} से शुरू', from_other: '{{count, count}} पीस {{total, shortRupees}} से', nearest: 'सबसे पास {{distance}}', notNearby: 'आसपास कोई दुकान यह नहीं छापती', unrated: 'नई', rated: '{{rating}} ({{count}})', ratingLabel: '5 में से {{rating}} रेटिंग', yourShop: 'आपकी दुकान',
ready_zero: 'उसी दिन तैयार', ready_one: '{{count}} दिन में तैयार', ready_other: '{{count}} दिन में तैयार', customise: 'कस्टमाइज़ करें', ownShop: 'आप अपनी ही दुकान से ऑर्डर नहीं कर सकते।',
noShops: {
title: 'आसपास कोई दुकान नहीं', filtered: 'दूरी बढ़ाकर देखें।', text: 'यह छापने वाली कोई दुकान आपके यहाँ डिलीवरी नहीं करती।', widen: 'हर दूरी की दुकानें दिखाएँ', move: 'लोकेशन बदलें' },
noResults: {
title: '“{{text}}” के लिए कुछ नहीं मिला', text: 'कोई प्रोडक्ट लिखें, जैसे विज़िटिंग कार्ड, या दुकान का नाम।' },
shop: {
title: 'दुकान', reach: '{{km}} किमी तक डिलीवरी', offline: 'ऑफ़लाइन पेमेंट चलता है', ask: 'सवाल पूछें', prints: 'यहाँ क्या छपता है', outOfRange: 'यह दुकान आपकी अभी की लोकेशन पर डिलीवरी नहीं करती। इसके दायरे के किसी पते पर आप ऑर्डर कर सकते हैं।', collectOnly: 'यह दुकान आपकी अभी की लोकेशन पर डिलीवरी नहीं करती। आप ऑर्डर करके दुकान से पिकअप कर सकते हैं।', paused: 'यह दुकान अभी ऑर्डर नहीं ले रही।', nothing: 'अभी बिक्री के लिए कुछ नहीं' },
}
