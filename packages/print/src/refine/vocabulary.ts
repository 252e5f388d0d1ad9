import type { Words } from '../brief/brief.ts'

export const fieldWords: Record<keyof Words, string> = {
  business:
    'name, rename, rename it, call it, business name, shop name, store name, company name, brand name, firm name, heading, headline, naam, dukan ka naam, नाम',
  person: 'person, owner, owner name, owners name, person name, proprietor, contact person, malik',
  title: 'title, designation, qualification, degree, job title',
  trade: 'trade, trade line, subtitle, subheading, category, occasion',
  tagline: 'tagline, tag line, slogan, punchline, motto',
  offer: 'offer, discount, ऑफर, ऑफ़र',
  dates: 'date, time, timing, hours, tarikh, tareekh',
  goods: 'goods, item, product, service, menu, list',
  phones:
    'phone, phone number, phone no, number, mobile, mobile number, mobile no, contact number, contact, whatsapp, whatsapp number, नंबर, फोन, फ़ोन',
  email: 'email, email id, email address, mail, mail id',
  site: 'website, site, web address, url, link, instagram',
  address: 'address, location, venue, pata, पता',
  gstin: 'gst, gstin, gst number, gst no',
  upiId: 'upi, upi id, payment, pay, gpay',
}

/** The parts of a design other than its words. */
export const partWords = {
  background: 'background, bg, backdrop, base, बैकग्राउंड',
  text: 'text, letter, lettering, writing, words, everything, akshar, अक्षर',
  accent: 'accent, highlight',
  colours:
    'colour, color, palette, colour scheme, color scheme, theme, shade, combination, rang, रंग, कलर',
  font: 'font, typeface, typography, font style, likhawat, फॉन्ट, फ़ॉन्ट',
  layout: 'layout, design, template, style, arrangement, composition, look, डिजाइन, डिज़ाइन, लेआउट',
  ornament: 'ornament, ornamentation, decoration, pattern, border, detail, sajawat, सजावट',
  logo: 'logo, icon, motif, symbol, picture, image, graphic, emblem, लोगो',
  qr: 'qr, qr code, qrcode, scanner, scan code, barcode, qr कोड',
}

/** Words that are a change by themselves. */
export const wayWords = {
  bigger: `bigger, big, larger, large, enlarge, huge, prominent, stand out, readable, bada, badi, bade, bara, बड़ा, बड़े,
    not visible, not readable, hard to read, cant read, cannot read, more visible, dikh nahi raha`,
  smaller: 'smaller, small, tiny, shrink, chhota, chota, chhoti, choti, chhote, chote, छोटा',
  darker: 'darker, dark, darken, deeper, deep, gehra, gahra, गहरा',
  lighter:
    'lighter, light, lighten, brighter, bright, brighten, paler, pale, softer, pastel, halka, हल्का',
  left: 'left, baayein, baye',
  centre: 'centre, center, centred, centered, middle, beech, bich, बीच',
  right: 'right, daayein, daye',
  ornate: 'ornate, decorative, decorated, fancier, richer, decorate, empty',
  plain: 'simpler, simplify, cleaner, plainer, busy, cluttered, clutter, crowded',
}

export const verbWords = {
  add: 'add, include, put, insert, show, write, mention, also add, jodo, daalo, dalo, daal, dal, likho, likh, lagao, laga, जोड़ो, जोड़ें, डालो, लिखो',
  remove: `remove, delete, drop, hide, erase, no, without, get rid of, take out, take off, dont want, dont need, do not want, dont show,
    hatao, hata, htao, nikalo, nikal, mitao, nahi chahiye, हटाओ, हटा`,
  change: `change, replace, update, set, correct, fix, edit, swap, switch, another, different, other, new, something else, dont like, kuch aur, badlo, badal, badal ke, badal kar, badalkar, dusra, doosra, dusri, alag, naya, koi aur, बदलो, बदल, दूसरा, दूसरे, दूसरी`,
  more: 'more, increase, extra, zyada, jyada, badhao, badha, ज्यादा, ज़्यादा',
  less: 'less, fewer, reduce, decrease, kam, ghatao, कम',
}

export const smallWords = {
  /** Reverses a word: "too big" asks for smaller. */
  too: 'too, too much, too many, bahut',
  keep: 'keep, same, the same, dont change, do not change, dont touch, as it is, rest, everything else, baaki, baki, mat badlo, rehne do',
  /** Comes between a field and its new value. */
  link: 'to, as, is, with, into, should be, should say, should read, say, says, be, :, =, -',
  instead: 'instead of, in place of, rather than, not',
  /** "Instead of", after the thing that goes. */
  jagah: 'ki jagah, ke jagah, ke badle',
  filler: `a, an, the, it, its, this, that, my, our, me, i, we, you, u, can, could, would, will, please, pls, plz, kindly, make, use, try, give, keep, want, need,
    like, should, must, look, looks, feel, bit, little, slightly, much, lot, very, some, just, only, all, of, in, on, for, from, at, are, one, now, too,
    instead, size, align, aligned, alignment, move, side, tone, card, flyer, poster, banner, sticker, thanks, thank you, ok, go, turn, wrong, galat, sahi, second,
    karo, kar, kardo, kro, karna, kijiye, do, de, dena, dijiye, banao, bana, rakho, dikhao, chahiye, hona, hai, ho, ko, ka, ki, ke, mein, se, ek, sa, isko, ise,
    thoda, thodi, thora, zara, bhi, bhai, yaar, mera, meri, wala, taraf, करो, कर, दो, करें, को, का, थोड़ा, में`,
  /** Parts one clause from the next. */
  and: 'and, &, also, then, but, plus, aur, phir, और',
}

/** What no edit can do to words. A change that asks for it is refused, and is never printed. */
export const wordingWords = `hindi, english, marathi, bengali, gujarati, punjabi, odia, tamil, telugu, kannada, malayalam, urdu,
  capitals, capital letters, caps, uppercase, lowercase, italic, italics, underlined, shorter, longer, better, catchy, catchier,
  top, bottom, back, front, up, down, visible, clear, clearer, missing, misspelt, misspelled, incorrect`

/** Everyday names for icons. The lexicon's own motifs and trades are understood as well. */
export const motifWords = {
  flame: 'diya, deepak, fire',
  flower: 'lotus, rose, phool, floral',
  feather: 'peacock, mor pankh',
  heart: 'dil',
  star: 'sitara',
  dental: 'tooth, teeth',
  coffee: 'cup',
  home: 'house, ghar',
  crown: 'taj',
  tree: 'ped',
  moon: 'chand',
  scale: 'scales, tarazu',
  butterfly: 'titli',
  cat: 'billi',
}
