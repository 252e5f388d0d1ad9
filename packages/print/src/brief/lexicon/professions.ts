import { alike } from './trade.ts'

export const professions = [
  ...alike(
    ['navy', 'black', 'gold'],
    ['classic', 'minimal'],
    [
      [
        'Legal Services',
        'scale gavel',
        'advocate, lawyer, vakil, legal, law, notary, अधिवक्ता, वकील, एडवोकेट, আইনজীবী, வழக்கறிஞர், ایڈووکیٹ',
      ],
      [
        'Audit & Taxation',
        'calculator receipt-tax',
        'chartered accountant, accountant, accounting, tax, auditor',
      ],
      ['Company Secretary', 'certificate briefcase', 'company secretary'],
      ['Insurance', 'umbrella shield-check', 'insurance, lic, bima, बीमा'],
      ['Loans & Finance', 'coin-rupee building-bank', 'finance, financial, loan, finserv'],
      ['Investments', 'chart-line pig-money', 'investment, mutual fund, wealth'],
      [
        'Real Estate',
        'home building-estate',
        'real estate, property, properties, realty, realtor, estate agent, प्रॉपर्टी',
      ],
      ['Consulting', 'briefcase bulb', 'consultancy, consulting'],
      ['Recruitment', 'users briefcase', 'recruitment, placement, manpower'],
      ['Visas & Study Abroad', 'plane world', 'visa, immigration, overseas'],
      ['Import & Export', 'ship world', 'export, import, impex'],
    ],
  ),
  ...alike(
    ['black', 'teal', 'orange'],
    ['minimal', 'modern'],
    [
      ['Architecture', 'ruler-measure building-arch', 'architect, architecture'],
      ['Interior Design', 'lamp sofa', 'interior, interior design, interior designer, decor'],
      ['Photography', 'camera aperture', 'photography, photographer, photo studio, फोटोग्राफी'],
      ['Films & Video', 'movie video', 'film, videography, videographer'],
      ['Graphic Design', 'vector-bezier palette', 'graphic, graphic design, graphic designer'],
      [
        'Software & IT',
        'code device-laptop',
        'software, tech, technologies, technology, infotech, web developer, web design',
      ],
      ['Marketing', 'speakerphone chart-line', 'marketing, advertising, media'],
    ],
  ),
  ...alike(
    ['blue', 'yellow', 'orange'],
    ['playful', 'bold'],
    [
      [
        'Tuition Classes',
        'book pencil',
        'tuition, tution, tutor, tutorial, classes, teacher, ट्यूशन, क्लासेस, ક્લાસીસ, டியூஷன், ട്യൂഷൻ',
      ],
      [
        'Coaching',
        'school bulb',
        'coaching, academy, institute, कोचिंग, अकादमी, কোচিং, କୋଚିଂ, ਅਕੈਡਮੀ, కోచింగ్, اکیڈمی',
      ],
      ['School', 'school books', 'school, vidyalaya, college, विद्यालय, स्कूल, பள்ளி'],
      [
        'Play School',
        'balloon abc',
        'play school, playschool, preschool, daycare, day care, creche, montessori',
      ],
      ['Spoken English', 'language messages', 'spoken english, ielts'],
      ['Abacus & Maths', 'abacus calculator', 'abacus, vedic maths'],
      ['Music Classes', 'music piano', 'music, sangeet, guitar, संगीत'],
      ['Dance Classes', 'music stars', 'dance, kathak, bharatanatyam, nritya'],
      ['Art Classes', 'palette brush', 'drawing, art class, art classes'],
      ['Cricket Coaching', 'cricket trophy', 'cricket academy, cricket coaching'],
      ['Swimming', 'swimming ripple', 'swimming'],
      ['Library', 'books lamp', 'library, लाइब्रेरी'],
    ],
  ),
  ...alike(
    ['saffron', 'maroon', 'gold'],
    ['traditional', 'classic'],
    [
      [
        'Astrology & Vastu',
        'moon-stars sun',
        'astrologer, astrology, jyotish, vastu, tarot, ज्योतिष, ஜோதிடம்',
      ],
      ['Puja & Rituals', 'om flame', 'purohit, pujari, priest'],
      ['Matrimony', 'hearts rings', 'matrimony, matrimonial, marriage bureau'],
      ['Social Service', 'heart-handshake users', 'ngo, charitable, foundation'],
    ],
  ),
]
