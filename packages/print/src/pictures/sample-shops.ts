import type { Product } from '@printmarket/domain'
import type { ColourName, QrKind, Words } from '../brief/brief.ts'
import type { Design } from '../design/design.ts'
import { palettesNamed } from '../design/taste.ts'
import { type DirectionId, directions } from '../directions/index.ts'
import type { Format } from '../structures/structure.ts'

export type SampleShop = { words: Words; motif: string; colours: ColourName[]; qr?: QrKind }

/** Invented businesses, for the catalogue's pictures, the gallery and the contact sheets. */
// prettier-ignore
export const sampleShops = {
  sweets: { motif: 'candy', colours: ['maroon', 'gold'], words: { business: 'Madhuram Sweets', trade: 'Mithai & Namkeen', tagline: 'Made in pure ghee since 1974', offer: 'Flat 20% off on Diwali gift boxes', dates: '18 to 24 October', goods: ['Kaju Katli', 'Motichoor Laddu', 'Ghewar', 'Rasmalai'], phones: ['98765 43210'], address: '14 Johari Bazaar, Jaipur' } },
  architect: { motif: 'building-arch', colours: ['teal', 'orange'], words: { business: 'Studio Aangan', trade: 'Architects', person: 'Meera Nair', title: 'Principal', phones: ['98765 43210'], email: 'meera@aangan.example' } },
  jeweller: { motif: 'diamond', colours: ['green', 'gold'], words: { business: 'Ratnam Jewellers', trade: 'Gold & Diamonds', tagline: 'Heirlooms for every generation', phones: ['98765 43210'], address: 'T. Nagar, Chennai' } },
  florist: { motif: 'flower', colours: ['orange', 'cream'], words: { business: 'Mitti & Moss', trade: 'Plants and Pottery', person: 'Tara Sen', phones: ['98765 43210'], site: 'mittimoss.example' } },
  hardware: { motif: 'tool', colours: ['blue', 'yellow'], words: { business: 'Bhandari Hardware', trade: 'Paints, Tools & Fittings', phones: ['98765 43210'], address: 'Station Road, Nashik' } },
  textiles: { motif: 'needle-thread', colours: ['pink', 'saffron'], words: { business: 'Rangrez Sarees', trade: 'Silk & Handloom', tagline: 'Woven in Banaras', offer: 'Up to 40% off', dates: 'Wedding season sale', phones: ['98765 43210'], address: 'Chowk, Varanasi' } },
  school: { motif: 'school', colours: ['blue', 'orange'], words: { business: 'Udaan Classes', trade: 'Maths & Science', tagline: 'Small batches, big results', offer: 'Admissions open', dates: 'New batches from 5 April', goods: ['Classes 8 to 12', 'JEE and NEET', 'Weekly tests', 'Doubt sessions'], phones: ['98765 43210'], address: 'Vijay Nagar, Indore' } },
  salon: { motif: 'scissors', colours: ['pink', 'gold'], words: { business: 'Noor Salon', trade: 'Hair, Skin & Bridal', offer: '30% off your first visit', goods: ['Haircut ₹350', 'Facial ₹800', 'Hair spa ₹900', 'Mehndi ₹500'], phones: ['98765 43210'] } },
  grocer: { motif: 'basket', colours: ['green', 'yellow'], words: { business: 'अन्नपूर्णा किराना', trade: 'घर तक मुफ़्त डिलीवरी', offer: 'हर ख़रीद पर 10% छूट', goods: ['आटा', 'दालें', 'मसाले', 'मेवे'], phones: ['98765 43210'], address: 'सदर बाज़ार, भोपाल' } },
  dhaba: { motif: 'soup', colours: ['red', 'yellow'], words: { business: 'Highway Dhaba', trade: 'Pure Veg Punjabi', phones: ['98765 43210'], address: 'GT Road, Karnal' } },
  festival: { motif: 'flame', colours: ['purple', 'gold'], words: { business: 'दीपावली मेला', trade: 'संगीत, स्वाद और रोशनी', dates: '20 से 22 अक्टूबर', address: 'रामलीला मैदान, लखनऊ' } },
  clinic: { motif: 'dental', colours: ['teal', 'green'], words: { business: 'Muskaan Dental', trade: 'Family Dentistry', tagline: 'Gentle care for every smile', offer: 'Free first check-up', goods: ['Cleaning', 'Root canal', 'Braces', 'Implants'], phones: ['98765 43210'], address: 'Baner Road, Pune' } },
  gym: { motif: 'barbell', colours: ['yellow', 'black'], words: { business: 'Akhada Fitness', trade: 'Strength & Cardio', offer: 'Join for ₹999 a month', phones: ['98765 43210'], address: 'Sector 14, Gurugram' } },
  cafe: { motif: 'coffee', colours: ['brown', 'orange'], words: { business: 'Kaapi Kadai', trade: 'Filter Coffee', tagline: 'Slow brewed, served hot', goods: ['Filter coffee ₹40', 'Masala chai ₹30', 'Idli vada ₹70', 'Ghee dosa ₹110', 'Pongal ₹80', 'Kesari ₹50'], phones: ['98765 43210'] } },
  bakery: { motif: 'cake', colours: ['pink', 'saffron'], words: { business: 'Butter Bee', trade: 'Home Bakery', phones: ['98765 43210'] } },
  pickles: { motif: 'pepper', colours: ['red', 'gold'], words: { business: 'Nani ka Achaar', trade: 'Mango Pickle', tagline: 'Sun-cured, in small batches' } },
  chai: { motif: 'teapot', colours: ['teal', 'gold'], qr: 'upi', words: { business: 'Chai Adda', upiId: 'chaiadda@example' } },
  travel: { motif: 'plane', colours: ['navy', 'pink'], words: { business: 'Safar Holidays', trade: 'Tours & Travel', tagline: 'See India at your own pace', offer: 'Kerala from ₹14,999', goods: ['Backwaters', 'Hill stations', 'Desert camps', 'Pilgrim trails', 'Honeymoons'], phones: ['98765 43210'], site: 'safar.example' } },
  adviser: { motif: 'chart-line', colours: ['navy', 'gold'], words: { business: 'Mehta & Rao', trade: 'Chartered Accountants', tagline: 'Clear books, calm minds', goods: ['Income tax', 'GST returns', 'Audit', 'Payroll'], site: 'mehtarao.example' } },
} satisfies Record<string, SampleShop>

export function formatOf({ id, categoryId, piece }: Product): Format {
  return { categoryId, productId: id, size: piece.size }
}

export function sampleDesign(
  { words, motif, colours, qr }: SampleShop,
  template: DirectionId,
  format: Format,
): Design {
  const [palette] = palettesNamed(colours)
  if (!palette) throw new Error(`No palette is ${colours.join(' and ')}`)
  const wishes = { colours, suits: { motifs: [motif], colours, moods: [] } }
  return {
    format,
    words,
    wishes,
    template,
    palette,
    fonts: directions[template].fonts[0],
    motif,
    qr,
  }
}
