import type { Example } from './example.ts'

/** Model-written. */
// prettier-ignore
export const round7: Example[] = [
  ['rathore furniture mart sardarpura jodhpur 9414712345 brown colour', 'Rathore Furniture Mart', '9414712345 | Sardarpura Jodhpur', 'colour brown'],
  ["Hello team, could you put together a flyer for our dance school? It's called Nritya Kala. Weekend batches for kids. Parents can ring 9845123098.", 'Nritya Kala', '9845123098', 'team together ring parents hello'],
  ['ek sticker banana hai achar ke dabbe ke liye, brand ka naam Nani Maa, 9767012345', 'Nani Maa', '9767012345', 'banana sticker dabbe'],
  ['SRI VENKATESWARA RICE DEPOT, KOTHAPET, 9246512340, GST 36AAKFS4821L1ZP', 'SRI VENKATESWARA RICE DEPOT', '9246512340 | 36AAKFS4821L1ZP | KOTHAPET', 'gst'],
  ['राधे कृष्णा डेयरी का बैनर बनाना है, शुद्ध दूध दही पनीर, मोबाइल 9758012345', 'राधे कृष्णा डेयरी', '9758012345', 'बैनर बनाना'],
  ['আমার দোকানের নাম লোকনাথ জুয়েলার্স। ফোন 9831456789। সোনালি রঙের কার্ড বানিয়ে দিন', 'লোকনাথ জুয়েলার্স', '9831456789', 'কার্ড বানিয়ে দিন'],
  ['શ્રીજી મોબાઇલ, સ્ટેશન રોડ, નડિયાદ, 9825671234, વાદળી રંગમાં કાર્ડ', 'શ્રીજી મોબાઇલ', '9825671234 | સ્ટેશન રોડ, નડિયાદ', 'કાર્ડ રંગમાં'],
  ['ਸੰਧੂ ਟੈਂਟ ਹਾਊਸ, ਮੋਗਾ, ਫੋਨ 9872345601, ਵਧੀਆ ਜਿਹਾ ਪੋਸਟਰ ਬਣਾ ਦਿਓ', 'ਸੰਧੂ ਟੈਂਟ ਹਾਊਸ', '9872345601 | ਮੋਗਾ', 'ਜਿਹਾ ਪੋਸਟਰ ਬਣਾ'],
  ['ମା ତାରିଣୀ ହୋଟେଲ, ବସ ଷ୍ଟାଣ୍ଡ ରୋଡ, 9861234570', 'ମା ତାରିଣୀ ହୋଟେଲ', '9861234570 | ବସ ଷ୍ଟାଣ୍ଡ ରୋଡ', ''],
  ['என் கடை பெயர் அன்னை மெடிக்கல்ஸ், போன் 9842167890, பச்சை நிறத்தில் பேனர் வேண்டும்', 'அன்னை மெடிக்கல்ஸ்', '9842167890', 'பேனர் வேண்டும் பெயர்'],
  ['లక్ష్మి టిఫిన్ సెంటర్, అమీర్‌పేట, 9866123450, పోస్టర్ చేయండి', 'లక్ష్మి టిఫిన్ సెంటర్', '9866123450 | అమీర్‌పేట', 'పోస్టర్ చేయండి'],
  ['ಗಣೇಶ್ ಎಲೆಕ್ಟ್ರಿಕಲ್ಸ್ ಗೆ ಬಿಲ್ ಬುಕ್ ಬೇಕು 9980123456', 'ಗಣೇಶ್ ಎಲೆಕ್ಟ್ರಿಕಲ್ಸ್', '9980123456', 'ಬೇಕು ಬಿಲ್'],
  ['മലബാർ ടൈലേഴ്സ്\nമാവൂർ റോഡ്\n9946012378', 'മലബാർ ടൈലേഴ്സ്', '9946012378 | മാവൂർ റോഡ്', ''],
  ['میری دکان کا نام نور کلاتھ ہاؤس ہے، نمبر 9797123456، سبز رنگ کا بینر چاہیے', 'نور کلاتھ ہاؤس', '9797123456', 'بینر چاہیے'],
  ['card for Paws & Claws, pet grooming at your doorstep, bookings 9819034567, something playful with a dog on it', 'Paws & Claws', '9819034567', 'something playful dog'],
  ['my wife does mehndi from home and wants cards to give at weddings. Henna by Sana. 9008712345. she loves green', 'Henna by Sana', '9008712345', 'wife wants loves give'],
  ['🔥 *MEGA SALE* 🔥\n_Fashion Hub_\nBuy 2 Get 1 Free\nSadar Bazar, Agra\n☎️ 9897012345', 'Fashion Hub', '9897012345 | Sadar Bazar, Agra', ''],
  ['Priya Raman | Senior UX Consultant | Northwind Labs | priya@northwindlabs.com | +91 99400 12345', 'Northwind Labs', '+919940012345 | priya@northwindlabs.com', ''],
  ['bill book 100 pages duplicate, Mahalaxmi Steel Traders, Loha Mandi Indore, 0731-2456789', 'Mahalaxmi Steel Traders', '07312456789 | Loha Mandi Indore', 'pages duplicate bill'],
  ['urban tadka restaurant free home delivery 8800123456 8800123457', 'Urban Tadka Restaurant', '8800123456 | 8800123457', ''],
  ["Can I get a simple brochure? We're Sunrise Diagnostics. Blood tests, X-ray, ECG. Open 7am-9pm. 044 2815 6789", 'Sunrise Diagnostics', '04428156789', "simple brochure we're"],
  ['bhaiya Jai Bhole Tour and Travels ka card bana dijiye number 9450123789 hai aur car ki photo laga dena', 'Jai Bhole Tour and Travels', '9450123789', 'bhaiya photo laga car'],
  ['design a poster for a gym, dark and aggressive, 9711098765', '', '9711098765', 'aggressive dark design'],
  ['Shop - Kohinoor Footwear\nAdd - 45 Commercial Street, Bengaluru\nMob - 9886001234\nNote - same as last time but in maroon', 'Kohinoor Footwear', '9886001234 | 45 Commercial Street, Bengaluru', 'note same last'],
  ['Wedding photographer here. Studio name Candid Frames. Insta: candid.frames, mail candidframes@outlook.com. Want it classy', 'Candid Frames', 'candidframes@outlook.com | instagram.com/candid.frames', 'here classy want'],
  ['banner 6x3 for Shree Ram Borewells with big phone number 9440123456', 'Shree Ram Borewells', '9440123456', '6x3 big banner'],
  ['i teach maths to class 9 and 10, Bright Minds Tuition, Salt Lake Sector 2, whatsapp 9163012345, should appeal to parents', 'Bright Minds Tuition', '9163012345 | Salt Lake Sector 2', 'appeal parents'],
  ['Kesar Kulfi Co. - label for our tubs - kesarkulfi@paytm - 9820098201', 'Kesar Kulfi Co', '9820098201 | kesarkulfi@paytm', 'label tubs'],
]
