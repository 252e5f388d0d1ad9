import { alike } from './trade.ts'

export const services = [
  ...alike(
    ['blue', 'yellow', 'red'],
    ['bold', 'modern'],
    [
      [
        'Electrical Works',
        'bolt bulb',
        'electrician, electrical, electric, bijli, इलेक्ट्रिकल्स, इलेक्ट्रिकल, ઇલેક્ટ્રિક, ಎಲೆಕ್ಟ್ರಿಕಲ್ಸ್, ఎలక్ట్రికల్స్',
      ],
      ['Plumbing', 'faucet tool', 'plumber, plumbing, प्लंबर'],
      ['Carpentry', 'hammer ruler', 'carpenter, carpentry, badhai, woodwork'],
      ['Paints & Painting', 'paint brush', 'paint, painter, painting, पेंट्स'],
      [
        'Hardware & Tools',
        'hammer tools',
        'hardware, हार्डवेयर, হার্ডওয়্যার, હાર્ડવેર, ਹਾਰਡਵੇਅਰ, ହାର୍ଡୱେର, ஹார்டுவேர்ஸ், హార్డ్\u200cవేర్, ಹಾರ್ಡ್\u200cವೇರ್',
      ],
      ['Tiles & Sanitaryware', 'bath wall', 'tile, sanitary, marble, granite, ceramic'],
      ['Timber & Plywood', 'wood trees', 'timber, plywood'],
      ['Building Materials', 'wall trowel', 'cement, building material'],
      ['Steel & Fabrication', 'flame tool', 'fabrication, fabricator, welding, steel, aluminium'],
      ['Engineering', 'settings tool', 'engineering, machinery'],
      ['Construction', 'crane building', 'construction, builder, contractor, thekedar, infra'],
      [
        'AC & Refrigeration',
        'air-conditioning snowflake',
        'ac repair, ac service, refrigeration, aircon, cooling',
      ],
      ['Water Purifiers', 'droplet filter', 'ro service, water purifier'],
      ['Solar Power', 'solar-panel sun', 'solar'],
      ['Borewells & Pumps', 'droplets engine', 'borewell, pump'],
      ['Security Systems', 'shield-lock device-cctv', 'cctv, security'],
      ['Pest Control', 'bug spray', 'pest control'],
      ['Locks & Keys', 'key lock', 'locksmith, key maker'],
      ['Scrap & Recycling', 'recycle scale', 'scrap, kabadi, raddi'],
      ['Gas Agency', 'flame cylinder', 'gas'],
    ],
  ),
  ...alike(
    ['red', 'black', 'orange'],
    ['bold', 'modern'],
    [
      [
        'Auto Service',
        'car tool',
        'garage, auto, automobile, motor, mechanic, car, मोटर्स, ऑटो, गैरेज, ਮੋਟਰਜ਼, ਆਟੋ, آٹو',
      ],
      ['Two-wheelers', 'motorbike helmet', 'bike, two wheeler, scooter'],
      ['Tyres & Batteries', 'wheel battery-automotive', 'tyre, battery, batteries'],
      ['Car Wash', 'car droplets', 'car wash, detailing'],
      ['Driving School', 'steering-wheel car', 'driving school, motor training'],
      ['Taxi Service', 'car map-pin', 'taxi, cab, car rental, टैक्सी'],
      [
        'Transport',
        'truck road',
        'transport, logistic, roadlines, roadways, cargo, ट्रांसपोर्ट, ਟਰਾਂਸਪੋਰਟ',
      ],
      ['Packers & Movers', 'truck-delivery package', 'packer, mover'],
      ['Courier', 'package send', 'courier'],
    ],
  ),
  ...alike(
    ['teal', 'blue', 'orange'],
    ['modern', 'playful'],
    [
      [
        'Tours & Travels',
        'plane compass',
        'travel, tour, holiday, yatra, ट्रेवल्स, ट्रैवल्स, ট্রাভেলস, ટ્રાવેલ્સ, டிராவல்ஸ், ట్రావెల్స్, ಟ್ರಾವೆಲ್ಸ್, ട്രാവൽസ്, ٹریولز',
      ],
      [
        'Laundry & Dry Cleaning',
        'wash-machine ironing',
        'laundry, dry cleaner, drycleaner, dry cleaning, dhobi',
      ],
      ['Cleaning', 'spray sparkles', 'cleaning, housekeeping'],
      ['Printing & Copies', 'printer copy', 'xerox, printer, printing, photocopy, photostat'],
      ['Online Services', 'world-www device-desktop', 'cyber cafe, csc, jan seva'],
    ],
  ),
  ...alike(
    ['navy', 'maroon', 'gold'],
    ['classic', 'elegant'],
    [
      [
        'Tailoring',
        'needle-thread scissors',
        'tailor, tailoring, darzi, silai, stitching, टेलर्स, टेलर, सिलाई, টেইলার্স, ટેલર્સ, ਟੇਲਰਜ਼, ଟେଲର୍ସ, டெய்லர்ஸ், தையல், టైలర్స్, ಟೈಲರ್ಸ್, ടെയ്\u200cലേഴ്\u200cസ്, ٹیلرز',
      ],
      [
        'Hotel',
        'hotel-service bed',
        'hotel, lodge, होटल, हॉटेल, হোটেল, હોટેલ, ਹੋਟਲ, ହୋଟେଲ, ஹோட்டல், హోటల్, ಹೋಟೆಲ್, ഹോട്ടൽ, ہوٹل',
      ],
      ['Stays', 'beach mountain', 'resort, homestay, guest house'],
      ['Paying Guest Rooms', 'bed home', 'pg, hostel, paying guest'],
      ['Banquets', 'building-pavilion confetti', 'banquet, marriage hall, mandapam, lawns'],
      ['Tents & Decoration', 'tent confetti', 'tent, decorator, decoration, टेंट, ਟੈਂਟ'],
      ['Events', 'confetti sparkles', 'event, wedding planner'],
      ['DJ & Sound', 'disc music', 'dj, sound, band'],
    ],
  ),
]
