import { expect, test } from 'vitest'
import type { Words } from '../brief/brief.ts'
import { readChange } from './read-change.ts'

const words = {
  business: 'Sharma Sweets',
  tagline: 'Since 1985',
  offer: '20% off',
  goods: ['Ladoo', 'Jalebi'],
  phones: ['98765 43210'],
  email: 'hi@sharma.in',
  address: 'MG Road, Pune',
}

const reworded = (changed: Words) => ({ kind: 'words', words: { ...words, ...changed } })
const colours = (names: string[], of?: string) => ({ kind: 'colours', colours: names, of })
const bigger = (of: string) => ({ kind: 'size', toward: 'bigger', of })
const smaller = (of: string) => ({ kind: 'size', toward: 'smaller', of })

// prettier-ignore
const changes: [string, object[] | null][] = [
  ['make it blue', [colours(['blue'])]],
  ['can we try maroon and gold instead?', [colours(['maroon', 'gold'])]],
  ['background black kar do aur text golden', [colours(['black'], 'background'), colours(['gold'], 'text')]],
  ['red ki jagah green', [colours(['green'])]],
  ["I don't like these colours", [{ kind: 'anotherPalette' }]],
  ['its too dark', [{ kind: 'tone', toward: 'lighter' }]],
  ['thoda dark karo', [{ kind: 'tone', toward: 'darker' }]],
  // The app's suggestions, as it words them in Hindi.
  ['दूसरा लेआउट, दूसरे रंग, दूसरा फ़ॉन्ट', [{ kind: 'anotherLayout' }, { kind: 'anotherPalette' }, { kind: 'font' }]],
  ['नाम बड़ा, और गहरा', [bigger('business'), { kind: 'tone', toward: 'darker' }]],
  ['कम सजावट, QR कोड जोड़ें', [{ kind: 'ornament', toward: 'less' }, { kind: 'qr', qr: 'best' }]],
  ['naam bada karo', [bigger('business')]],
  ['make the phone numbr biger', [bigger('phones')]],
  ['name and address smaller', [smaller('business'), smaller('address')]],
  ['increase font size', [bigger('text')]],
  ['the logo is too big', [smaller('logo')]],
  ['use a more elegant font', [{ kind: 'font', mood: 'elegant' }]],
  ['chnage the font', [{ kind: 'font' }]],
  ['koi aur design dikhao', [{ kind: 'anotherLayout' }]],
  ['show me a diffrent layout', [{ kind: 'anotherLayout' }]],
  ['centre everything', [{ kind: 'align', to: 'centre' }]],
  ['left align, less decoration', [{ kind: 'align', to: 'left' }, { kind: 'ornament', toward: 'less' }]],
  ['looks too plain', [{ kind: 'ornament', toward: 'more' }]],
  ['put a diya icon', [{ kind: 'motif', motif: 'flame' }]],
  ['another motif', [{ kind: 'motif', motif: 'next' }]],
  ['logo hata do', [{ kind: 'motif', motif: null }]],
  ['add a QR code', [{ kind: 'qr', qr: 'best' }]],
  ['add upi qr sharma@okaxis', [{ kind: 'qr', qr: 'upi' }, reworded({ upiId: 'sharma@okaxis' })]],
  ['remove the email and the qr', [{ kind: 'qr', qr: null }, reworded({ email: undefined })]],
  ['change name to verma sweets and snacks', [reworded({ business: 'Verma Sweets and Snacks' })]],
  ['address should be 12, fc road, pune and make it green', [colours(['green']), reworded({ address: '12, FC Road, Pune' })]],
  ['number galat hai, sahi number 9123456789 hai', [reworded({ phones: ['91234 56789'] })]],
  ['add another number 9123456789', [reworded({ phones: ['98765 43210', '91234 56789'] })]],
  ['add tagline "Pure ghee, pure joy"', [reworded({ tagline: 'Pure ghee, pure joy' })]],
  ['add barfi and peda to the list', [reworded({ goods: ['Ladoo', 'Jalebi', 'Barfi', 'Peda'] })]],
  ['jalebi hatao', [reworded({ goods: ['Ladoo'] })]],
  ['20% ki jagah 30% kar do', [reworded({ offer: '30% off' })]],
  ['replace Pune with Nashik', [reworded({ address: 'MG Road, Nashik' })]],
  ['add owner name ramesh sharma', [reworded({ person: 'Ramesh Sharma' })]],
  ['website www.sharmasweets.in bhi daal do', [reworded({ site: 'www.sharmasweets.in' })]],
  ['dark blue background with white text', [colours(['navy'], 'background'), colours(['white'], 'text')]],
  ['shop name is not visible, make it bigger', [bigger('business')]],
  ["don't change the layout, just make it green", [colours(['green'])]],
  ['keep everything else, change number to 9000012345', [reworded({ phones: ['90000 12345'] })]],
  ['rename to Mithaas', [reworded({ business: 'Mithaas' })]],
  ['kuch aur try karo', [{ kind: 'anotherLayout' }]],
  ['change the offer to Buy 2 get 1 free', [reworded({ offer: 'Buy 2 get 1 free' })]],
  ['email hata do aur qr laga do', [{ kind: 'qr', qr: 'best' }, reworded({ email: undefined })]],
  ['make teh font more modren', [{ kind: 'font', mood: 'modern' }]],
  ['change name to something catchy', null],
  ['name should be in hindi', null],
  ['tagline should be shorter', null],
  ['make the name sparkle', null],
  ['make it blue and add a dancing elephant', null],
  ['change the name', null],
  ['translate it to French', null],
]

test.each(changes)('model-written change: %s', (change, edits) => {
  expect(readChange(change, words)).toEqual(edits)
})
