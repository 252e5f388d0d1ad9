export const orders = {
title: 'ऑर्डर', numbered: 'ऑर्डर {{number}}', order: 'ऑर्डर', placed: '{{number}} · {{at}}', formerShop: 'बंद हो चुकी दुकान', formerCustomer: 'पुराने ग्राहक',
status: {
unpaid: 'पेमेंट बाकी', new: 'नया', placed: 'ऑर्डर हुआ', accepted: 'स्वीकार हुआ', printing: 'छप रहा है', ready: 'तैयार', shipped: 'भेजा गया', delivered: 'डिलीवर हुआ', readyToCollect: 'पिकअप के लिए तैयार', collected: 'पिकअप हुआ', rejected: 'रिजेक्ट हुआ', cancelled: 'कैंसल हुआ' },
list: {
show: 'दिखाएँ', searchLabel: 'ऑर्डर खोजें', search: 'नंबर, नाम, फ़ोन या प्रोडक्ट',
stages: {
active: 'चालू', new: 'नए', inProgress: 'काम जारी', ready: 'तैयार', shipped: 'भेजे गए', past: 'पुराने', all: 'सभी' },
none: {
active: 'कोई चालू ऑर्डर नहीं', new: 'कोई नया ऑर्डर नहीं', inProgress: 'कोई काम जारी नहीं', ready: 'भेजने या पिकअप के लिए कुछ नहीं', shipped: 'रास्ते में कुछ नहीं', past: 'कोई पुराना ऑर्डर नहीं', all: 'अभी कोई ऑर्डर नहीं' },
hints: {
customer: 'पास की प्रिंटिंग दुकान से ऑर्डर करें और उसे यहाँ ट्रैक करें।', seller: 'ग्राहकों के ऑर्डर यहाँ आते हैं और आपके काम के साथ आगे बढ़ते हैं।', past: 'डिलीवर, कैंसल और रिजेक्ट हुए ऑर्डर यहाँ रहते हैं।', search: 'ऑर्डर नंबर, ग्राहक का नाम या फ़ोन, या प्रोडक्ट लिखकर देखें।' },
browse: 'प्रोडक्ट देखें', showAll: 'सभी ऑर्डर दिखाएँ', noMatch: '“{{sought}}” से कोई ऑर्डर नहीं मिला', choose: 'कोई ऑर्डर चुनें', chooseHint: 'उसकी टाइमलाइन, आइटम और पेमेंट यहाँ खुलेंगे।' },
line: {
qty: 'मात्रा {{qty, count}}', choice: '{{group}}: {{label}}', job: '{{qty, count}} × {{productName}}', more_one: '{{job}} और 1 आइटम', more_other: '{{job}} और {{count}} आइटम', notes: 'नोट: {{notes}}', size: 'साइज़',
sizeIn: {
ft: '{{width}} × {{height}} फ़ुट', in: '{{width}} × {{height}} इंच', mm: '{{width}} × {{height}} मिमी' },
numbers: 'नंबर', serials: '{{first}} से {{last}}', sample: 'नमूना, जिसे देखकर दुकान डिज़ाइन बनाएगी', fromProof: 'मंज़ूर प्रूफ़ से छपाई' },
due: {
overdue: '{{day}} तक तैयार होना था', overdue_seller: 'लेट: {{day}} तक देना था', today: 'आज तैयार होगा', today_seller: 'आज देना है', tomorrow: 'कल तक तैयार', tomorrow_seller: 'कल देना है', later: '{{day}} तक तैयार', later_seller: '{{day}} तक देना है' },
again: { label: 'फिर ऑर्डर करें', spoken: 'फिर ऑर्डर करें: {{name}}', quote: 'नया कोटेशन माँगें' },
upi: {
code: 'दुकान को UPI से पेमेंट का QR कोड', to: '{{upiId}} पर {{total, rupees}}', copy: 'UPI आईडी कॉपी करें', open: 'UPI ऐप से पेमेंट करें', noApp: 'कोई UPI ऐप नहीं खुला। फ़ोन से कोड स्कैन करें, या आईडी कॉपी करें।', thenWait: 'दुकान के पैसे मिलने की पुष्टि करते ही ऑर्डर पर पेमेंट दिखेगा।' },
timeLeft: {
days: '{{days}} दिन {{hours}} घंटे', hours: '{{hours}} घंटे {{minutes}} मिनट', minutes: '{{minutes}} मिनट', toPay: 'पेमेंट के लिए {{time}} बाकी', toAnswer: 'जवाब के लिए {{time}} बाकी', over: 'समय खत्म' },
timeline: {
title: 'टाइमलाइन', next: 'अगला', later: 'बाकी',
by: {
customer: 'ग्राहक की ओर से', seller: 'दुकान की ओर से', support: 'सपोर्ट की ओर से' },
unpaid: 'समय पर पेमेंट नहीं हुआ', unanswered: 'समय पर जवाब नहीं आया', suspended: 'ग्राहक या दुकान को सस्पेंड किया गया' },
news: {
unpaid: 'आपके पेमेंट के बाद यह ऑर्डर दुकान को जाएगा।', paymentFailed: 'आपका पेमेंट नहीं हुआ, और कोई पैसा नहीं कटा। आप फिर कोशिश कर सकते हैं।', waiting: 'दुकान के स्वीकार करने का इंतज़ार है। {{deadline}} तक जवाब न आया तो ऑर्डर कैंसल हो जाएगा।', waiting_seller: '{{deadline}} तक यह ऑर्डर स्वीकार या रिजेक्ट करें, वरना यह कैंसल हो जाएगा।',
rejected: 'दुकान यह ऑर्डर नहीं ले सकी।', rejected_seller: 'आपने यह ऑर्डर रिजेक्ट किया।', cancelledByCustomer: 'आपने यह ऑर्डर कैंसल किया।', cancelledByCustomer_seller: 'ग्राहक ने यह ऑर्डर कैंसल किया।', cancelledBySupport: 'सपोर्ट ने यह ऑर्डर कैंसल किया।', cancelledByOperator: 'मार्केटप्लेस को यह ऑर्डर कैंसल करना पड़ा।',
collect: 'आपका ऑर्डर दुकान पर तैयार है। काउंटर पर इसका नंबर बताएँ।', collect_seller: 'ग्राहक को पिकअप के लिए बता दिया गया है।', lapsedUnpaid: 'समय पर पेमेंट न होने से यह ऑर्डर कैंसल हो गया। इसके आइटम वापस आपके कार्ट में हैं।', lapsedUnanswered: 'दुकान ने समय पर जवाब नहीं दिया, इसलिए यह ऑर्डर कैंसल हो गया।', lapsedUnanswered_seller: 'आपने समय पर जवाब नहीं दिया, इसलिए यह ऑर्डर कैंसल हो गया।',
refunded: '{{total, rupees}} आपके वॉलेट में रिफ़ंड हो गए हैं।', refunded_seller: '{{total, rupees}} ग्राहक के वॉलेट में रिफ़ंड हो गए हैं।', late: 'आपका पेमेंट ऑर्डर कैंसल होने के बाद आया, इसलिए पूरी रकम आपके वॉलेट में है।', refundDue: 'आपने {{total, rupees}} सीधे दुकान को दिए थे, इसलिए दुकान ही लौटाएगी।', refundDue_seller: 'आपको {{total, rupees}} सीधे मिले थे, इसलिए ग्राहक को लौटा दें।', returned: 'दुकान के मुताबिक आपके {{total, rupees}} लौटा दिए गए हैं।', returned_seller: 'आपने ग्राहक को {{total, rupees}} लौटा दिए हैं।' },
reason: 'वजह: “{{reason}}”', open: { wallet: 'वॉलेट खोलें', cart: 'कार्ट खोलें' }, items: 'आइटम',
job: {
title: 'क्या छापना है', sizeMm: '{{widthMm}} × {{heightMm}} मिमी', roundMm: '{{widthMm}} मिमी गोल', gsm: '{{gsm}} gsm', sides_one: 'एक तरफ़', sides_other: 'दोनों तरफ़', sheets: 'हर एक में {{sheets, count}} शीट', notes: 'ग्राहक का नोट', file: 'आर्टवर्क', front: 'आगे', back: 'पीछे', sample: 'नमूना, ऐसा ही बनाना है', approvedProof: 'मंज़ूर प्रूफ़', replaced: 'इसकी जगह प्रूफ़ छपेगा', downloadOld: 'पुरानी फ़ाइल डाउनलोड करें', noFile: 'इस आइटम के साथ आर्टवर्क नहीं है।' },
delivery: {
courier: 'कूरियर', transport: 'ट्रांसपोर्ट', collect: 'दुकान से पिकअप', free: 'मुफ़्त', directions: 'रास्ता देखें', agreed: 'दुकान से चैट में तय', agreed_seller: 'ग्राहक से चैट में तय',
by: {
courier: 'कूरियर से डिलीवरी', transport: 'ट्रांसपोर्ट से डिलीवरी', collect: 'दुकान से पिकअप' },
address: '{{line}}, {{city}} {{postcode}}', erased: 'पता मिटा दिया गया है' },
tracking: {
label: 'ट्रैकिंग नंबर', none: 'अभी नहीं जोड़ा', hint: 'कूरियर का नाम और डॉकेट नंबर, या ट्रांसपोर्ट की बिल्टी। यह ग्राहक को दिखेगा।' },
bill: {
title: 'पेमेंट', items: 'आइटम', total: 'कुल',
state: {
unpaid: 'पेमेंट बाकी', failed: 'पेमेंट फ़ेल हुआ', due: 'ऑफ़लाइन पेमेंट बाकी', notCharged: 'कोई पैसा नहीं कटा', online: 'ऑनलाइन पेमेंट हुआ', wallet: 'वॉलेट से पेमेंट हुआ', offline: 'ऑफ़लाइन पेमेंट हुआ', refunded: 'वॉलेट में रिफ़ंड हुआ', late: 'देर से आया, अब वॉलेट में', refundDue: 'दुकान से रिफ़ंड बाकी', refundDue_seller: 'आपको रिफ़ंड देना है', returned: 'दुकान ने लौटा दिए' },
due: 'यह रकम ऑर्डर मिलने तक सीधे दुकान को देनी है।', due_seller: 'ऑर्डर देने से पहले ग्राहक से यह रकम ले लें।' },
contact: {
chat: 'दुकान से चैट करें', chat_seller: 'ग्राहक से चैट करें' },
payTogether: '{{count}} ऑर्डर का एक साथ', payNow: 'अभी पेमेंट करें',
cancel: {
title: 'ऑर्डर {{number}} कैंसल करें?', keep: 'ऑर्डर रहने दें', unpaid: 'कोई पैसा नहीं कटा है। इसके साथ चेकआउट किए गए बाकी ऑर्डर का पेमेंट एक ही है, इसलिए वे सब भी कैंसल हो जाएँगे।', prepaid: 'पूरे {{total, rupees}} तुरंत आपके वॉलेट में रिफ़ंड हो जाएँगे।', paidToShop: 'आपने {{total, rupees}} सीधे दुकान को दिए थे, इसलिए रिफ़ंड दुकान देगी। यह आपके वॉलेट में नहीं आएगा।', nothingPaid: 'इस ऑर्डर का कोई पेमेंट दर्ज नहीं है, इसलिए कोई रिफ़ंड नहीं बनता।', tooLate: 'छपाई शुरू हो चुकी है, इसलिए अब सिर्फ़ सपोर्ट यह ऑर्डर कैंसल कर सकता है।', done: 'ऑर्डर कैंसल हो गया' },
step: {
to: {
placed: 'ऑर्डर करें', accepted: 'स्वीकार करें', printing: 'छपाई शुरू करें', ready: 'तैयार हो गया', shipped: 'भेज दिया', delivered: 'डिलीवर हो गया', readyToCollect: 'पिकअप के लिए तैयार है', collected: 'पिकअप हो गया', rejected: 'रिजेक्ट करें', cancelled: 'ऑर्डर कैंसल करें' },
spoken: '{{step}}, ऑर्डर {{number}}', done: '{{number}}: {{status}}' },
reject: {
title: 'ऑर्डर {{number}} रिजेक्ट करें?', confirm: 'ऑर्डर रिजेक्ट करें', reason: 'वजह', hint: 'यह ग्राहक को दिखेगी।',
usual: {
busy: 'काम ज़्यादा है, समय पर नहीं हो पाएगा', stock: 'मटीरियल स्टॉक में नहीं है', artwork: 'आर्टवर्क छपने लायक नहीं है' },
prepaid: 'पूरे {{total, rupees}} ग्राहक के वॉलेट में रिफ़ंड हो जाएँगे।', paidToShop: 'आपको {{total, rupees}} सीधे मिले थे, जो आपको खुद लौटाने होंगे।', nothingPaid: 'इस ऑर्डर का कोई पेमेंट दर्ज नहीं है, इसलिए कोई रिफ़ंड नहीं बनता।', done: 'ऑर्डर रिजेक्ट हो गया' },
offline: {
received: {
button: 'पेमेंट मिल गया', title: 'क्या आपको {{total, rupees}} मिल गए?', text: 'आपको और ग्राहक को दिखेगा कि ऑर्डर {{number}} का पेमेंट हो गया। इसे पलटा नहीं जा सकता।', confirm: 'हाँ, मिल गए', done: 'पेमेंट मिलना दर्ज हो गया' },
returned: {
button: 'पेमेंट लौटा दिया', title: 'क्या आपने {{total, rupees}} लौटा दिए?', text: 'आपको और ग्राहक को दिखेगा कि ऑर्डर {{number}} का रिफ़ंड हो गया। इसे पलटा नहीं जा सकता।', confirm: 'हाँ, लौटा दिए', done: 'पेमेंट लौटाना दर्ज हो गया' } },
stale: 'यह ऑर्डर बदल चुका था, इसलिए यह नहीं हुआ। अब ताज़ा स्थिति दिख रही है।',
}
