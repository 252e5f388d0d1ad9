/** Words that show what a fragment is. */
export const signs = {
  /** A kind of premises, which can end a name but is no name alone. */
  shop: `shop, store, business, company, firm, brand, startup, outlet, stall, centre, center, studio, agency, service, showroom, workshop, dealer,
    repair, repairing, dukan, dukaan, kendra, kadai, दुकान, स्टोर, स्टोर्स, सेंटर, केंद्र, स्टूडियो, দোকান, স্টোর, স্টোর্স, সেন্টার, દુકાન, સ્ટોર, સ્ટોર્સ,
    ਦੁਕਾਨ, ਸਟੋਰ, ଦୋକାନ, ଷ୍ଟୋର, ସେଣ୍ଟର, கடை, ஸ்டோர்ஸ், ஸ்டோர், షాప్, షాపు, దుకాణం, స్టోర్స్, స్టోర్, సెంటర్, ಅಂಗಡಿ, ಸ್ಟೋರ್ಸ್, ಸ್ಟೋರ್, കട, സ്റ്റോഴ്സ്, സ്റ്റോർ, دکان, اسٹور, سٹور, سینٹر`,
  /** Ends a business's name. */
  firm: `traders, trading, enterprise, industries, agencies, associates, sons, brothers, bros, co, pvt, ltd, private limited, limited, llp, inc,
    corporation, group, solutions, systems, ventures, works, mart, emporium, house, home, hub, point, corner, zone, world, palace, gallery, collection,
    creation, bhandar, bhavan, bhawan, udyog, suppliers, distributors, care, lab, club, trust, samiti, mandal, wear, lounge, bar, junction, express, planet,
    ट्रेडर्स, भंडार, भण्डार, एंटरप्राइजेज, उद्योग, हाउस, संस, मंडळ, ভাণ্ডার, ভান্ডার, ট্রেডার্স, এন্টারপ্রাইজ, ટ્રેડર્સ, માર્ટ, ભંડાર, ਟਰੇਡਰਜ਼, ਹਾਊਸ, ଭଣ୍ଡାର,
    டிரேடர்ஸ், பவன், ట్రేడర్స్, ಟ್ರೇಡರ್ಸ್, ಭವನ, ട്രേഡേഴ്സ്, ٹریڈرز, ہاؤس`,
  honorific:
    'dr, mr, mrs, ms, smt, adv, ca, er, prof, pt, pandit, डॉ, डा, पं, पंडित, ডাঃ, ડૉ, ਡਾ, டாக்டர், డా, ಡಾ, ഡോ, ڈاکٹر',
  degree:
    'mbbs, md, bds, mds, bams, bhms, bpt, mpt, dnb, dgo, llb, llm, fca, aca, mba, phd, bcom, mcom, bsc, msc, btech, mtech, barch, ba, ms',
  title: `founder, cofounder, ceo, cto, director, managing director, manager, partner, executive, officer, head, president, secretary, engineer,
    developer, designer, consultant, advisor, adviser, agent, analyst, artist, trainer, coach, specialist, surgeon, writer, editor, advocate, lawyer,
    notary, chartered accountant, company secretary, architect, dentist, physician, cardiologist, paediatrician, pediatrician, gynaecologist,
    gynecologist, dermatologist, physiotherapist, psychologist, dietitian, dietician, nutritionist, photographer, astrologer, teacher, tutor, graphic designer,
    interior designer, web developer, makeup artist, personal trainer, estate agent, high court, district court, supreme court, अधिवक्ता, एडवोकेट, वकील, வழக்கறிஞர்`,
  /** Qualifies a title: "senior sales manager". */
  rank: 'senior, sr, junior, chief, assistant, general, regional, area, sales, civil, freelance, freelancer, certified, maths, english, science',
  surname: `sharma, verma, gupta, singh, kumar, kumari, kaur, devi, patel, shah, mehta, jain, agarwal, aggarwal, joshi, mishra, pandey, tiwari, yadav,
    chauhan, thakur, saxena, srivastava, kapoor, malhotra, khanna, arora, bansal, bhatia, gill, khan, ali, ahmed, ansari, shaikh, sheikh, qureshi, hussain,
    patil, deshmukh, deshpande, kulkarni, jadhav, pawar, shinde, desai, reddy, rao, naidu, nair, menon, pillai, iyer, krishnan, shetty, gowda, hegde, bhat,
    das, sen, bose, ghosh, roy, banerjee, chatterjee, mukherjee, mohanty, sahu, sinha, prasad, chaudhary, choudhary, thomas, joseph, george, dsouza, fernandes,
    शर्मा, वर्मा, गुप्ता, सिंह, कुमार, यादव, पाटील, जोशी, দাস, ঘোষ, પટેલ, શાહ, ਸਿੰਘ, ਕੌਰ, குமார், రెడ్డి, خان`,
  /** Starts an address. */
  landmark: `near, nr, opp, opposite, behind, beside, next to, above, shop no, shop number, plot, flat no, house no, h no, door no, gali no, sector, sec, sco,
    village, dist, district, ground floor, first floor, second floor, 1st floor, 2nd floor, 3rd floor, सेक्टर, निकट, ग्राम, نزد`,
  /** Ends a part of an address. */
  street: `road, rd, street, st, marg, lane, gali, nagar, colony, market, bazaar, bazar, chowk, chauraha, circle, cross, main, block, phase, stage, floor, complex,
    plaza, mall, tower, apartment, society, enclave, vihar, puram, peth, ganj, bagh, mohalla, extension, highway, bypass, salai, gate, station, bus stand, bus stop,
    mandi, midc, gidc, industrial area, civil lines, town, east, west, ke paas, ke pass, ke samne, ke peeche,
    रोड, मार्ग, नगर, गली, बाजार, बाज़ार, चौक, चौराहा, कॉलोनी, मार्केट, पेठ, के पास, के सामने, রোড, বাজার, সরণি, মোড়, રોડ, બજાર, નગર, ચોક, ਰੋਡ, ਬਾਜ਼ਾਰ, ਨਗਰ, ਚੌਕ, ରୋଡ, ବଜାର, ନଗର, ଛକ,
    சாலை, தெரு, நகர், ரோடு, வீதி, రోడ్, రోడ్డు, నగర్, వీధి, ರಸ್ತೆ, ನಗರ, ಬಡಾವಣೆ, റോഡ്, നഗർ, ജംഗ്ഷൻ, روڈ, بازار, نگر, چوک`,
  offer: `off, sale, offer, discount, free, buy, cashback, combo, dhamaka, chhoot, chhut, admission, admissions open, starting, starts, upto, up to, flat, rs,
    छूट, ऑफर, सेल, मुफ्त, फ्री, सूट, सवलत, ছাড়, অফার, ડિસ્કાઉન્ટ, ઓફર, ਛੋਟ, ରିହାତି, தள்ளுபடி, சலுகை, తగ్గింపు, ఆఫర్, ರಿಯಾಯಿತಿ, കിഴിവ്, ഓഫർ, رعایت`,
  month: `jan, january, feb, february, mar, march, apr, april, may, jun, june, jul, july, aug, august, sep, sept, september, oct, october, nov, november, dec, december,
    जनवरी, फरवरी, मार्च, अप्रैल, मई, जून, जुलाई, अगस्त, सितंबर, अक्टूबर, नवंबर, दिसंबर`,
  day: `monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, wed, thu, fri, sat, weekend, daily, all days, रविवार, सोमवार, शनिवार`,
  /** Belongs to the date beside it. */
  when: 'valid, till, until, from, to, on, open, opens, closed, timing, starts, starting, every, am, pm, baje, se, tak, बजे, से, तक, सुबह, शाम',
  since: 'since, estd, est, established',
  greeting:
    'happy, shubh, mubarak, merry, special, mega, grand, annual, celebration, party, night, शुभ',
}
