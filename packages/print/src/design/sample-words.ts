import type { Words } from '../brief/brief.ts'

type Phrases = [business: string, person: string, trade: string, line: string, place: string]

// prettier-ignore
const phrases = {
  Latin: ['Shree Krishna Printers', 'Dr. Ananya Raghavan', 'Offset & Digital', 'Quality you can hold', 'Gandhi Road, Old Market'],
  Devanagari: ['श्री कृष्णा प्रिंटर्स', 'राजेंद्र त्रिपाठी', 'छपाई और बाइंडिंग', 'शुद्धता ही हमारी पहचान', 'गांधी मार्ग, पुराना बाज़ार'],
  Bengali: ['শ্রীকৃষ্ণ মিষ্টান্ন ভাণ্ডার', 'সৌমিত্র চক্রবর্তী', 'মিষ্টি ও দই', 'স্বাদে ঐতিহ্যের ছোঁয়া', 'কলেজ স্ট্রিট, কলকাতা'],
  Gujarati: ['શ્રી કૃષ્ણ ફરસાણ', 'હિતેન્દ્ર પટેલ', 'ફરસાણ અને મીઠાઈ', 'શુદ્ધતા અમારી ઓળખ', 'આશ્રમ રોડ, અમદાવાદ'],
  Gurmukhi: ['ਸਿੰਘ ਕੱਪੜਾ ਭੰਡਾਰ', 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ', 'ਸੂਟ ਅਤੇ ਦੁਪੱਟੇ', 'ਵਧੀਆ ਕੱਪੜਾ ਸਹੀ ਮੁੱਲ', 'ਹਾਲ ਬਾਜ਼ਾਰ, ਅੰਮ੍ਰਿਤਸਰ'],
  Odia: ['ଜଗନ୍ନାଥ ବସ୍ତ୍ରାଳୟ', 'ପ୍ରଦୀପ ମହାନ୍ତି', 'ଶାଢ଼ୀ ଓ ପୋଷାକ', 'ଆପଣଙ୍କ ବିଶ୍ୱାସ ଆମ ଶକ୍ତି', 'ବଡ଼ଦାଣ୍ଡ, ପୁରୀ'],
  Tamil: ['ஸ்ரீ முருகன் அச்சகம்', 'கார்த்திக் ராஜா', 'அச்சு வேலைகள்', 'தரமே எங்கள் அடையாளம்', 'காந்தி சாலை, மதுரை'],
  Telugu: ['శ్రీ లక్ష్మీ స్వీట్స్', 'వెంకటేశ్వర రావు', 'స్వీట్లు మరియు కారాలు', 'నాణ్యతే మా ప్రత్యేకత', 'గాంధీ రోడ్, విజయవాడ'],
  Kannada: ['ಶ್ರೀ ಕೃಷ್ಣ ಭವನ', 'ಮಂಜುನಾಥ ಗೌಡ', 'ಶುದ್ಧ ಸಸ್ಯಾಹಾರಿ', 'ರುಚಿಯೇ ನಮ್ಮ ಹೆಮ್ಮೆ', 'ಗಾಂಧಿ ಬಜಾರ್, ಬೆಂಗಳೂರು'],
  Malayalam: ['ശ്രീകൃഷ്ണ ബേക്കറി', 'ഉണ്ണികൃഷ്ണൻ നായർ', 'കേക്കും പലഹാരവും', 'രുചിയുടെ പുതിയ ലോകം', 'എം ജി റോഡ്, തൃശ്ശൂർ'],
  Urdu: ['نور کتاب گھر', 'محمد یوسف خان', 'کتابیں اور اسٹیشنری', 'معیار ہماری پہچان ہے', 'اردو بازار، دہلی 110006'],
} satisfies Record<string, Phrases>

function wordsOf([business, person, trade, line, place]: Phrases): Record<
  'short' | 'usual' | 'long',
  Words
> {
  const short = { business, phones: ['98765 43210'] }
  const usual = {
    ...short,
    person,
    trade,
    tagline: line,
    offer: `${trade} ₹499`,
    address: place,
    upiId: 'shop@example',
  }
  const long = {
    ...usual,
    business: `${business} ${trade}`,
    title: 'B.Com, LL.B',
    offer: `${line} 25% ${trade}`,
    dates: '12 to 28 March 2027',
    goods: [...`${line} ${trade}`.split(' ').filter((word) => word.length > 2), `${trade} ₹1,250`],
    phones: ['+91 98765 43210', '022 2345 6789'],
    email: 'orders.department@krishnaprinters.example',
    site: 'www.krishnaprinters.example',
    address: `Shop 14, ${place}, ${place}`,
    gstin: '27ABCDE1234F1Z5',
  }
  return { short, usual, long }
}

/** Invented words in each script, from two fields to all fourteen, for tests and contact sheets. */
export const sampleWords = Object.entries(phrases).map(([script, row]) => ({
  script,
  ...wordsOf(row),
}))
