/** Cities, states and well-known localities. Other places are known by the words around them. */
export const places = `mumbai, bombay, navi mumbai, delhi, new delhi, bengaluru, bangalore, hyderabad, secunderabad, chennai, kolkata, pune, ahmedabad, surat,
  jaipur, lucknow, kanpur, nagpur, indore, thane, bhopal, visakhapatnam, vizag, patna, vadodara, ghaziabad, ludhiana, agra, nashik, faridabad, meerut,
  rajkot, varanasi, srinagar, aurangabad, amritsar, prayagraj, ranchi, howrah, coimbatore, jabalpur, gwalior, vijayawada, jodhpur, madurai, raipur, kota,
  guwahati, chandigarh, mohali, hubli, mysuru, mysore, trichy, bareilly, aligarh, gurgaon, gurugram, noida, jalandhar, bhubaneswar, cuttack, salem, warangal,
  guntur, kochi, ernakulam, thrissur, kozhikode, calicut, trivandrum, dehradun, ajmer, udaipur, jammu, mangalore, mangaluru, siliguri, shimla, patiala,
  tirupati, ujjain, mathura, goa, panaji, rishikesh, haridwar, manali, andheri, bandra, dadar, borivali, kothrud, baner, koramangala, indiranagar,
  jayanagar, whitefield, adyar, velachery, ameerpet, kukatpally, dwarka, rohini, saket, salt lake, maharashtra, gujarat, rajasthan, punjab, haryana,
  bihar, kerala, karnataka, tamil nadu, telangana, odisha, assam, west bengal, uttar pradesh, madhya pradesh, andhra pradesh,
  दिल्ली, मुंबई, पुणे, जयपुर, लखनऊ, कानपुर, इंदौर, भोपाल, पटना, वाराणसी, आगरा, नाशिक, नागपूर, কলকাতা, হাওড়া, অসম, અમદાવાદ, સુરત, રાજકોટ, વડોદરા,
  ਅੰਮ੍ਰਿਤਸਰ, ਲੁਧਿਆਣਾ, ਜਲੰਧਰ, ਪਟਿਆਲਾ, ଭୁବନେଶ୍ୱର, କଟକ, ପୁରୀ, சென்னை, மதுரை, கோவை, திருச்சி, சேலம், హైదరాబాద్, విజయవాడ, గుంటూరు,
  ಬೆಂಗಳೂರು, ಮೈಸೂರು, ಹುಬ್ಬಳ್ಳಿ, കൊച്ചി, കോഴിക്കോട്, തൃശൂർ, തിരുവനന്തപുരം, دہلی, لکھنؤ, حیدرآباد,
    shirdi, anand, karnal, panipat, rohtak, hisar, ambala, bathinda, bikaner, alwar, sikar, bhilwara, jhansi, ayodhya, gaya, dhanbad, bhilai, satara, sangli, latur,
  nanded, akola, jalgaon, amravati, vashi, kalyan, vapi, navsari, bharuch, erode, vellore, tirunelveli, thanjavur, hosur, pondicherry, nellore, kurnool, kakinada,
  belgaum, davangere, kollam, kottayam, kannur, palakkad, puri, rourkela, asansol, shillong, imphal, agartala, haldwani, malad, powai, thane, wakad, hadapsar,
    ભાવનગર, જામનગર, ગાંધીનગર`

/** Endings that make a word a place: Hazratganj, Shivajinagar, Kolhapur. */
export const placeEnding =
  /..(?:nagar|ganj|puram|pur|abad|pally|palli|halli|peth|wadi|garh|गंज|पुर|पूर|नगर|बाद|ನಗರ|పేట|পুর)$/u
