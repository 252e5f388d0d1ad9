export const chat = {
title: 'चैट', conversation: 'चैट', support: 'सपोर्ट', formerCustomer: 'पुराने ग्राहक', formerShop: 'बंद हो चुकी दुकान', between: '{{customer}} और {{shop}}', reconnecting: 'फिर से जुड़ रहे हैं…', today: 'आज', yesterday: 'कल', order: 'ऑर्डर {{number}}', items_one: '{{name}} · {{total, rupees}}', items_other: '{{count}} आइटम · {{total, rupees}}',
list: {
unread: '{{count}} बिना पढ़े', yours: 'आप: {{text}}', choose: 'कोई चैट चुनें', emptyTitle: 'अभी कोई चैट नहीं',
customer: {
text: 'दुकान के पेज से या अपने किसी ऑर्डर से दुकान से सवाल पूछें।', next: 'दुकान खोजें' },
seller: {
text: 'ग्राहकों के सवाल यहाँ आएँगे। किसी ऑर्डर से आप खुद भी लिख सकते हैं।', next: 'ऑर्डर देखें' } },
messages: {
label: 'मैसेज', photo: 'फ़ोटो', openPhoto: 'फ़ोटो खोलें', erased: 'यह मैसेज डिलीट हो चुका है', sent: 'भेजा गया', read: 'पढ़ लिया', you: 'आप', pickToReport: 'मैसेज की शिकायत करें', stopPicking: 'मैसेज चुनना बंद करें', pickHint: 'जिस मैसेज की शिकायत करनी है, उसके पास का झंडा दबाएँ।', earlier: 'पुराने मैसेज दिखाएँ', latest: 'सबसे नए मैसेज पर जाएँ',
start: {
seller: {
title: 'बातचीत शुरू करें', text: 'कागज़, समय या डिलीवरी के बारे में पूछें, या फ़ोटो भेजें।' },
support: {
title: 'हम आपकी क्या मदद करें?', text: 'बताएँ कि क्या हुआ। एजेंट यहीं जवाब देंगे।' } } },
closed: 'सपोर्ट ने यह चैट बंद कर दी है। नया मैसेज भेजने पर यह फिर खुल जाएगी।',
composer: {
label: 'मैसेज', send: 'भेजें', attach: 'फ़ोटो जोड़ें', removePhoto: 'फ़ोटो हटाएँ', length: '{{limit, count}} में से {{length, count}} अक्षर', offline: 'मैसेज भेजने के लिए इंटरनेट चाहिए।', failed: 'नहीं गया', unknown: 'शायद यह नहीं गया' },
}
