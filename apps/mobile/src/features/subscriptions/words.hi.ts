export const subscriptions = {
title: 'सब्सक्रिप्शन', plans: { free: 'फ़्री', basic: 'बेसिक', pro: 'प्रो' }, planName: '$t(subscriptions.plans.{{plan}}) प्लान', credits_one: '{{count}} क्रेडिट', credits_other: '{{count}} क्रेडिट', creditsLeft_one: '{{count}} क्रेडिट बाकी', creditsLeft_other: '{{count}} क्रेडिट बाकी', allowance: 'महीने के {{count}} में से',
costs: 'चार नए डिज़ाइन में {{generate}} क्रेडिट लगते हैं, और एक बदलाव में {{refine}}। लिखाई ठीक करना मुफ़्त है।',
standing: {
resets: 'नए क्रेडिट {{day}} को मिलेंगे।', renews: '{{day}} को आपके वॉलेट से {{price, rupees}} में रिन्यू होगा।', steps: '{{day}} को आपके वॉलेट से {{price, rupees}} में $t(subscriptions.plans.{{nextPlan}}) प्लान में बदल जाएगा।', ends: '{{day}} को खत्म होगा। उसके बाद आप फ़्री प्लान पर रहेंगे।', overdue: '{{day}} को रिन्यू होना था।' },
badges: { renews: 'चालू', steps: 'बदलने वाला है', ends: 'खत्म होने वाला है', overdue: 'पेमेंट बाकी' },
grace: {
title: 'वॉलेट से प्लान रिन्यू नहीं हो पाया', text: 'प्लान चालू रखने के लिए {{moment}} तक वॉलेट में {{price, rupees}} रखें। उसके बाद आप फ़्री प्लान पर चले जाएँगे।', topUp: 'वॉलेट में पैसे डालें' },
expired: 'वॉलेट से रिन्यू न हो पाने की वजह से आपका पिछला प्लान खत्म हो गया।', upgrade: 'अपग्रेड करें', buyAgain: 'और क्रेडिट लें', restore: 'खरीद रीस्टोर करें',
restored: {
free: 'इस अकाउंट में रीस्टोर करने के लिए कोई खरीदा हुआ प्लान नहीं है', basic: 'आपका बेसिक प्लान इस डिवाइस पर चालू है', pro: 'आपका प्रो प्लान इस डिवाइस पर चालू है' },
buy: {
title: 'प्लान चुनें', paywallTitle: 'आपको और क्रेडिट चाहिए', orWait: 'प्लान चुनें, या {{day}} को नए क्रेडिट का इंतज़ार करें।', plan: 'प्लान', price: '{{price, shortRupees}} महीना', gives: '{{credits}} क्रेडिट, यानी डिज़ाइन के {{sets}} सेट', payWith: 'पेमेंट का तरीका', methods: { wallet: 'वॉलेट', online: 'ऑनलाइन' }, balance: '{{balance, rupees}}', engineTitle: 'आपको क्या मिलेगा',
engine: 'डिज़ाइन हमारे अपने सर्वर पर टेम्पलेट वाले डिज़ाइन इंजन से बनते हैं। यह आपके शब्दों को तैयार लेआउट, रंग और फ़ॉन्ट में सजाता है। यह तस्वीरें बनाने वाला AI मॉडल नहीं है, और नई फ़ोटो या चित्र नहीं बना सकता।',
terms: 'नया महीना आज से शुरू होगा, और बचे क्रेडिट आगे नहीं जुड़ेंगे। अभी आप जैसे भी पेमेंट करें, कैंसल करने तक प्लान हर महीने आपके वॉलेट से {{price, shortRupees}} में रिन्यू होगा।', button: '{{price, shortRupees}} में $t(subscriptions.plans.{{plan}}) लें', done: 'अब आप $t(subscriptions.plans.{{plan}}) प्लान पर हैं' },
manage: {
title: 'प्लान मैनेज करें', from: 'आपका प्लान और क्रेडिट {{day}} तक ऐसे ही रहेंगे। उसके बाद क्या करें?', now: 'आपका महीना पूरा हो चुका है, इसलिए जो चुनेंगे वह अभी लागू होगा।', keep: '$t(subscriptions.plans.{{plan}}) जारी रखें', move: '$t(subscriptions.plans.{{plan}}) पर जाएँ', cancel: 'प्लान कैंसल करें', paid: 'हर महीने {{credits}} क्रेडिट, वॉलेट से {{price, shortRupees}} में', free: 'आगे कोई पेमेंट नहीं, और हर महीने {{credits}} मुफ़्त क्रेडिट', confirm: 'पक्का करें', done: 'आपका प्लान अपडेट हो गया' },
usage: {
title: 'क्रेडिट का हिसाब', actions: { generate: 'नए डिज़ाइन', refine: 'बदलाव', match: 'मैचिंग डिज़ाइन' }, emptyTitle: 'अभी कोई क्रेडिट खर्च नहीं हुआ', emptyText: 'आपका बनाया हर डिज़ाइन यहाँ दिखेगा, और 30 दिन तक फिर खुल सकेगा।', start: 'डिज़ाइन बनाएँ' },
}
