import { alike } from './trade.ts'

export const health = [
  ...alike(
    ['teal', 'blue', 'green'],
    ['modern', 'minimal'],
    [
      [
        'Clinic',
        'stethoscope heartbeat',
        'clinic, doctor, physician, dawakhana, polyclinic, क्लिनिक, क्लीनिक, दवाखाना, ক্লিনিক, ક્લિનિક, ਕਲੀਨਿਕ, କ୍ଲିନିକ, கிளினிக், క్లినిక్, ಕ್ಲಿನಿಕ್, ക്ലിനിക്, کلینک, دواخانہ',
      ],
      [
        'Hospital',
        'building-hospital heartbeat',
        'hospital, nursing home, अस्पताल, हॉस्पिटल, மருத்துவமனை',
      ],
      ['Dental Care', 'dental mood-smile', 'dental, dentist, orthodontist, डेंटल'],
      [
        'Chemist & Druggist',
        'pill first-aid-kit',
        'medical, medico, chemist, pharmacy, pharma, medicine, dawai, मेडिकल, মেডিকেল, ফার্মেসি, મેડિકલ, ਮੈਡੀਕਲ, ମେଡିକାଲ, மெடிக்கல்ஸ், మెడికల్స్, మెడికల్, ಮೆಡಿಕಲ್ಸ್, മെഡിക്കൽസ്, میڈیکل',
      ],
      ['Diagnostics', 'microscope test-pipe', 'pathology, diagnostic, path lab, पैथोलॉजी'],
      ['Eye Care', 'eyeglass eye', 'optical, optician, optic, eye, chashma, ऑप्टिकल्स'],
      ['Physiotherapy', 'physiotherapist stretching', 'physiotherapy, physiotherapist, physio'],
      ['Child Care', 'baby-bottle stethoscope', 'paediatrician, pediatrician, child specialist'],
      ['Women’s Health', 'heart stethoscope', 'gynaecologist, gynecologist, maternity'],
      ['Skin & Hair Care', 'sparkles droplet', 'dermatologist, skin'],
      ['Veterinary Care', 'paw stethoscope', 'veterinary, vet'],
      ['Counselling', 'brain heart-handshake', 'psychologist, counsellor, counselling'],
    ],
  ),
  ...alike(
    ['green', 'cream', 'brown'],
    ['minimal', 'traditional'],
    [
      ['Ayurveda', 'leaf plant', 'ayurveda, ayurvedic, herbal, vaidya, unani, आयुर्वेद, ആയുർവേദ'],
      ['Homoeopathy', 'pills leaf', 'homeopathy, homoeopathy, homeopathic, homeo'],
      ['Yoga', 'yoga sun', 'yoga, meditation, योग'],
      ['Diet & Nutrition', 'salad apple', 'dietitian, dietician, nutritionist, nutrition'],
      ['Spa & Wellness', 'massage flower', 'spa, massage, wellness'],
    ],
  ),
  ...alike(
    ['black', 'red', 'yellow'],
    ['bold', 'modern'],
    [
      ['Gym & Fitness', 'barbell dumbbell', 'gym, fitness, personal trainer, zumba, akhada, जिम'],
      ['Martial Arts', 'karate medal', 'karate, taekwondo, martial art'],
      [
        'Hair & Grooming',
        'scissors razor',
        'barber, saloon, hair, hairdresser, gents parlour, सैलून',
      ],
      ['Tattoos', 'feather needle', 'tattoo'],
    ],
  ),
  ...alike(
    ['pink', 'gold', 'purple'],
    ['elegant', 'modern'],
    [
      ['Hair & Beauty', 'scissors sparkles', 'salon, unisex salon, सलून'],
      [
        'Beauty Care',
        'sparkles flower',
        'beauty, beautician, parlour, parlor, ब्यूटी, पार्लर, বিউটি, পার্লার, બ્યુટી, પાર્લર, ਪਾਰਲਰ, பியூட்டி, பார்லர், బ్యూటీ, పార్లర్, ಬ್ಯೂಟಿ, ಪಾರ್ಲರ್, ബ്യൂട്ടി, പാർലർ, بیوٹی, پارلر',
      ],
      ['Make-up Artistry', 'brush sparkles', 'makeup, makeover, makeup artist, cosmetic, nail'],
      ['Mehndi Art', 'flower hand-stop', 'mehndi, mehendi, henna, मेहंदी'],
    ],
  ),
]
