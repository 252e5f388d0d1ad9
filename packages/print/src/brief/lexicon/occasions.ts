import { alike } from './trade.ts'

export const occasions = [
  ...alike(
    ['maroon', 'gold', 'saffron'],
    ['festive', 'traditional'],
    [
      [
        'Diwali',
        'flame sparkles',
        'diwali, deepavali, deepawali, dipawali, दिवाली, दीपावली, दिवाळी, দীপাবলি, દિવાળી, ਦੀਵਾਲੀ, ଦୀପାବଳି, தீபாவளி, దీపావళి, ದೀಪಾವಳಿ, ദീപാവലി',
      ],
      ['Dhanteras', 'coins flame', 'dhanteras, akshaya tritiya, धनतेरस'],
      ['Navratri', 'flower trident', 'navratri, garba, dandiya, नवरात्रि, નવરાત્રી'],
      ['Durga Puja', 'trident flower', 'durga puja, pujo, দুর্গাপূজা, পুজো'],
      ['Dussehra', 'bow flame', 'dussehra, dasara, दशहरा'],
      ['Ganesh Utsav', 'om flower', 'ganesh chaturthi, ganeshotsav, ganesh utsav, गणेशोत्सव'],
      ['Janmashtami', 'feather flower', 'janmashtami, जन्माष्टमी'],
      ['Raksha Bandhan', 'flower gift', 'raksha bandhan, rakshabandhan, रक्षाबंधन'],
      [
        'Wedding',
        'rings hearts',
        'wedding, shaadi, shadi, marriage, vivah, nikah, शादी, विवाह, திருமணம், شادی',
      ],
      ['Engagement', 'rings heart', 'engagement, sagai, सगाई'],
      ['Griha Pravesh', 'home flame', 'griha pravesh, housewarming, house warming, गृह प्रवेश'],
      ['Satsang', 'om flame', 'satsang, jagran, bhandara, katha, kirtan, जागरण, सत्संग'],
      [
        'Grand Opening',
        'confetti scissors',
        'grand opening, opening ceremony, inauguration, udghatan, shubharambh, उद्घाटन, शुभारंभ',
      ],
    ],
  ),
  ...alike(
    ['green', 'gold', 'yellow'],
    ['festive', 'traditional'],
    [
      ['Eid', 'moon-stars building-mosque', 'eid, ramzan, ramadan, iftar, ईद, ঈদ, عید'],
      ['Onam', 'flower sailboat', 'onam, ഓണം'],
      ['Pongal', 'sun wheat', 'pongal, பொங்கல்'],
      ['Sankranti', 'sun wheat', 'sankranti, uttarayan, సంక్రాంతి'],
      ['Baisakhi', 'wheat sun', 'baisakhi, vaisakhi, ਵਿਸਾਖੀ'],
      ['Lohri', 'campfire wheat', 'lohri, ਲੋਹੜੀ'],
      ['Ugadi', 'leaf sun', 'ugadi, ఉగాది, ಯುಗಾದಿ'],
    ],
  ),
  ...alike(
    ['pink', 'yellow', 'purple'],
    ['playful', 'festive'],
    [
      ['Holi', 'droplets palette', 'holi, होली'],
      ['Birthday', 'cake balloon', 'birthday, bday, janamdin, जन्मदिन, वाढदिवस'],
      ['Anniversary', 'hearts confetti', 'anniversary, salgirah'],
      ['Baby Shower', 'baby-carriage balloon', 'baby shower, godh bharai, naming ceremony'],
      ['Summer Camp', 'sun tent', 'summer camp'],
      ['Exhibition', 'building-pavilion ticket', 'exhibition, mela, मेला'],
    ],
  ),
  ...alike(
    ['red', 'green', 'gold'],
    ['festive', 'bold'],
    [
      ['Christmas', 'christmas-tree star', 'christmas, xmas, ക്രിസ്മസ്'],
      ['New Year', 'confetti stars', 'new year, नववर्ष'],
      ['Blood Donation Camp', 'droplet heart', 'blood donation, blood donation camp, रक्तदान'],
      ['Health Camp', 'stethoscope heartbeat', 'health camp, medical camp'],
      ['Tournament', 'trophy medal', 'tournament, cricket tournament, sports day'],
    ],
  ),
  ...alike(
    ['saffron', 'green', 'navy'],
    ['bold', 'classic'],
    [
      ['Independence Day', 'flag stars', 'independence day'],
      ['Republic Day', 'flag stars', 'republic day'],
    ],
  ),
]
