export const reviews = {
title: 'रिव्यू', stars_one: '{{count}} स्टार', stars_other: '{{count}} स्टार',
verdicts: {
stars1: 'खराब', stars2: 'अच्छा नहीं', stars3: 'ठीक-ठाक', stars4: 'अच्छा', stars5: 'बहुत बढ़िया' },
ask: '{{shopName}} का काम कैसा रहा?', rating: 'आपकी रेटिंग', text: 'दूसरों को क्या बताना चाहेंगे? (ज़रूरी नहीं)', textHint: 'दुकान के पेज पर आपके पहले नाम के साथ दिखेगा। बाद में बदल नहीं सकते।', send: 'रिव्यू भेजें', thanks: 'रिव्यू के लिए धन्यवाद', yours: 'आपका रिव्यू', theirs: 'ग्राहक का रिव्यू', byline: '{{firstName}} · {{day}}', someone: 'एक ग्राहक',
ratings_one: '{{count}} रेटिंग', ratings_other: '{{count, count}} रेटिंग', onlyBuyers: 'रिव्यू वही ग्राहक दे सकते हैं जिन्हें ऑर्डर मिला हो।', more: 'और रिव्यू', none: 'पढ़ने के लिए अभी कोई रिव्यू नहीं।', ownNone: 'अभी कोई रिव्यू नहीं', ownNoneText: 'हर ऑर्डर मिलने पर ग्राहक से रेटिंग माँगी जाती है।', order: 'ऑर्डर {{number}}',
}
