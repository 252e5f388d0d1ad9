import type { Example } from './example.ts'

/** Model-written prompts whose name or address the reader gets wrong, with the right answers. */
// prettier-ignore
export const misread: Example[] = [
  ['sharma ji ka dhaba NH 44 murthal 9812345098 bada banner chahiye', 'Sharma Ji ka Dhaba', '9812345098 | NH 44 Murthal', 'chahiye bada'],
  ['hotel sagar pure veg, 0231 2654321, kolhapur, traditional look', 'Hotel Sagar', '02312654321 | Kolhapur', 'traditional look'],
  ['plumber raju 9650432187', '', '9650432187', ''],
  ['NEW BHARAT TYRES, MRF CEAT APOLLO, GT ROAD PANIPAT, 9896012345, 9896054321, RED COLOUR BOARD', 'NEW BHARAT TYRES', '9896012345 | 9896054321 | GT ROAD PANIPAT', 'colour board'],
  ['[06/01, 8:02 am] Imran: Star Aluminium & Glass Works\n[06/01, 8:02 am] Imran: Kausa, Mumbra\n[06/01, 8:03 am] Imran: 9892345610\n[06/01, 8:05 am] Imran: isko blue me bana dena', 'Star Aluminium & Glass Works', '9892345610 | Kausa Mumbra', 'isko imran bana'],
  ['mr fixit, ac fridge washing machine repair, 7838123456, mrfixit.in', 'Mr Fixit', '7838123456 | mrfixit.in', ''],
  ['Make a brochure for Hillview Homestay, Madikeri. 4 rooms, home food, bonfire. Book on 94481 23456 or stay@hillviewcoorg.com', 'Hillview Homestay', '9448123456 | stay@hillviewcoorg.com | Madikeri', 'brochure make'],
  ['We shifted to a new place so the old cards are useless. Same name, Joshi Opticians. New address is 22 Tilak Road, Pune. 9822334455', 'Joshi Opticians', '9822334455 | 22 Tilak Road Pune', 'shifted useless same cards'],
]
