import type { ContractWords } from '../index.ts'
import { findings } from './findings.ts'
import { problems } from './problems.ts'
import { refusals } from './refusals.ts'
import { terms } from './terms.ts'

const pushes = {
  order: 'ऑर्डर {{number}}',
  status: {
    placed: '{{customerName}} से {{total, rupees}} का नया ऑर्डर आया है।',
    accepted: '{{shopName}} ने आपका ऑर्डर स्वीकार कर लिया है।',
    printing: '{{shopName}} पर आपका ऑर्डर छप रहा है।',
    ready: 'आपका ऑर्डर छप गया है और भेजने के लिए तैयार है।',
    shipped: 'आपका ऑर्डर रास्ते में है।',
    delivered: 'आपका ऑर्डर डिलीवर हो गया है।',
    rejected: '{{shopName}} ने आपका ऑर्डर रिजेक्ट कर दिया है।',
    cancelled: 'यह ऑर्डर कैंसल हो गया है।',
  },
  collect: {
    ready: 'आपका ऑर्डर तैयार है। {{shopName}} से ले लें।',
    delivered: 'आपने अपना ऑर्डर ले लिया है।',
  },
  proof: {
    sent: '{{shopName}} ने प्रूफ़ भेजा है। आपकी मंज़ूरी के बाद छपाई होगी।',
    approved: '{{customerName}} ने प्रूफ़ मंज़ूर कर दिया है।',
    changes_requested: '{{customerName}} ने प्रूफ़ में बदलाव माँगे हैं।',
    withdrawn: '{{shopName}} ने अपना प्रूफ़ वापस ले लिया है।',
  },
  quote: '{{total, rupees}} का कोटेशन भेजा',
  wallet: 'वॉलेट में पैसे आए',
  refund: '{{amount, rupees}} आपके वॉलेट में रिफ़ंड हो गए हैं।',
  wrongAmount: 'हमें {{amount, rupees}} मिले, जो तय रकम से अलग हैं, इसलिए वे आपके वॉलेट में हैं।',
  late: 'आपका {{amount, rupees}} का पेमेंट देर से आया, इसलिए पैसे आपके वॉलेट में हैं।',
  credit: 'सपोर्ट ने आपके वॉलेट में {{amount, rupees}} जमा किए हैं।',
  earnings: 'आपकी कमाई',
  charged: 'सपोर्ट ने आपकी कमाई से {{number}} के ग्राहक को {{amount, rupees}} दिए हैं।',
  payout: 'आपको {{amount, rupees}} भेज दिए गए हैं। रेफ़रेंस: {{reference}}।',
  support: 'सपोर्ट',
  photo: 'फ़ोटो भेजी',
}

const designWords = {
  business: 'बिज़नेस का नाम',
  person: 'व्यक्ति का नाम',
  title: 'पद',
  trade: 'कारोबार',
  tagline: 'टैगलाइन',
  offer: 'ऑफ़र',
  dates: 'तारीखें',
  goods: 'सामान की लिस्ट',
  phones: 'फ़ोन नंबर',
  email: 'ईमेल',
  site: 'वेबसाइट',
  address: 'पता',
  gstin: 'GSTIN',
  upiId: 'UPI आईडी',
  qr: 'QR कोड',
}

const units = { km: 'किमी', mm: 'मिमी', in: 'इंच', ft: 'फ़ुट' }

const contract: ContractWords = { refusals, problems, findings, pushes, designWords, units }

/** Model-translated. It has an entry point of its own, so that the web app can leave it unloaded. */
export const hi = { contract, terms }
