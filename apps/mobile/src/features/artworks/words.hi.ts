export const artworks = {
formats: { pdf: 'PDF', png: 'PNG', jpeg: 'JPG' }, design: 'डिज़ाइन', pages_one: '{{count}} पेज', pages_other: '{{count}} पेज', designSides_one: 'एक तरफ़', designSides_other: 'दोनों तरफ़', kilobytes: '{{size}} kB', megabytes: '{{size}} MB',
preview: '{{title}} का प्रीव्यू', side: 'साइड', sides: { front: 'आगे', back: 'पीछे' }, sideOf: { front: '{{title}}, आगे से', back: '{{title}}, पीछे से' }, firstPage: '{{count}} में से पेज 1', zoomIn: 'बड़ा करें', zoomOut: 'छोटा करें', download: 'डाउनलोड', downloadFailed: 'फ़ाइल डाउनलोड नहीं हुई। कृपया फिर कोशिश करें।',
upload: {
button: 'आर्टवर्क अपलोड करें', photo: 'गैलरी से', limits: 'PDF, PNG या JPG, 20 MB तक', sending: '{{name}} अपलोड हो रही है', checking: '{{name}} की जाँच हो रही है', unreadable: 'वह फ़ाइल खुल नहीं पाई। उसकी कॉपी इस डिवाइस पर सेव करके चुनें।' },
field: {
upload: 'फ़ाइल अपलोड करें', library: 'लाइब्रेरी से', design: 'डिज़ाइन बनाएँ', remove: '{{title}} हटाएँ', sample: 'यह नमूना है, ऐसा ही बनाना है', sampleDetail: 'जैसे पुराने कार्ड की फ़ोटो। दुकान इसे देखकर डिज़ाइन बनाएगी, इसे छापेगी नहीं।' },
check: {
checking: 'जाँच रहे हैं कि कैसा छपेगा', offline: 'इंटरनेट आने पर फ़ाइल की जाँच होगी।', failed: 'फ़ाइल की जाँच नहीं हो पाई', again: 'फिर जाँचें', trim: 'यहाँ से कटेगा', safe: 'लिखाई इसके अंदर रखें',
ready: {
upload: 'छपाई के लिए तैयार। देख लें कि सारी लिखाई डैश वाली लाइन के अंदर है।', ai: 'छपाई के लिए तैयार। डिज़ाइन इसी साइज़ के लिए बना है।' },
tick: 'फिर भी छापें', tickDetail: 'मैंने लाल चेतावनी पढ़ ली है। दुकान को मेरी सहमति दिखेगी।', ticked: 'फिर भी छापने की सहमति है', notTicked: 'ग्राहक की सहमति नहीं है' },
remedies: { fill: 'पूरा पीस भरें', fit: 'पूरी फ़ाइल फ़िट करें', extend: 'ब्लीड बढ़ाएँ' },
adjust: {
scaling: 'फ़िट करें या भरें', fit: 'फ़िट करें', fill: 'भरें', rotate: 'घुमाएँ', extended: 'ब्लीड बढ़ाया गया', pageFor: { only: 'छपने वाला पेज', front: 'आगे का पेज', back: 'पीछे का पेज' } },
picker: {
title: 'अपनी लाइब्रेरी से चुनें', emptyTitle: 'इसके लायक अभी कुछ नहीं', emptyText: 'आपकी अपलोड की हुई फ़ाइलें और इस प्रोडक्ट के सेव किए डिज़ाइन यहाँ दिखेंगे।', more: 'और दिखाएँ' },
}
