import type { ColourName, Mood } from '../brief.ts'

export const colourWords: Record<ColourName, string> = {
  red: 'red, crimson, laal, lal, लाल, লাল, લાલ, ਲਾਲ, ନାଲି, சிவப்பு, ఎరుపు, ಕೆಂಪು, ചുവപ്പ്, سرخ',
  maroon: 'maroon, marron, mehroon, burgundy, wine, dark red, मैरून',
  orange: 'orange, peach, narangi, नारंगी',
  saffron: 'saffron, kesari, kesariya, bhagwa, केसरिया, भगवा',
  yellow:
    'yellow, mustard, peela, pila, peele, पीला, पीले, पिवळा, হলুদ, પીળો, ਪੀਲਾ, மஞ்சள், పసుపు, ಹಳದಿ, മഞ്ഞ',
  gold: 'gold, golden, sunehra, sunehri, sunhara, सुनहरा, सुनहरे, गोल्डन, সোনালি, سنہری',
  green:
    'green, olive, mint, hara, hare, हरा, हरे, हिरवा, সবুজ, લીલો, ਹਰਾ, ସବୁଜ, பச்சை, ఆకుపచ్చ, ಹಸಿರು, പച്ച, سبز',
  teal: 'teal, turquoise, sea green, firozi, cyan',
  blue: 'blue, sky blue, royal blue, neela, nila, neele, aasmani, नीला, नीले, निळा, নীল, વાદળી, ਨੀਲਾ, ନୀଳ, நீலம், நீல, నీలం, ನೀಲಿ, നീല, نیلا',
  navy: 'navy, navy blue, dark blue, indigo',
  purple: 'purple, violet, lavender, baingani, jamuni, बैंगनी',
  pink: 'pink, baby pink, rose gold, magenta, gulabi, गुलाबी, গোলাপি, ગુલાબી, گلابی',
  brown: 'brown, bhura, भूरा',
  cream: 'cream, beige, ivory, off white',
  white: 'white, safed, सफेद, सफ़ेद, সাদা, வெள்ளை, سفید',
  grey: 'grey, gray, charcoal, sleti',
  silver: 'silver, chandi',
  black: 'black, kala, kaala, kale, काला, काले, কালো, கருப்பு, سیاہ',
}

export const moodWords: Record<Mood, string> = {
  modern: 'modern, trendy, sleek, contemporary, techy, sans, sans serif, मॉडर्न',
  classic:
    'classic, professional, formal, corporate, vintage, retro, serious, serif, decent, sober',
  elegant:
    'elegant, premium, luxury, luxurious, classy, royal, rich, stylish, fancy, shahi, cursive, शाही',
  bold: 'bold, loud, strong, catchy, eye catching, eyecatching, striking, thick, dhamakedar, mota',
  playful: 'playful, fun, cute, funky, friendly, colourful, colorful, cheerful, handwritten',
  traditional: 'traditional, ethnic, desi, paramparik, पारंपरिक',
  festive: 'festive, festival, celebratory',
  minimal: 'minimal, minimalist, minimalistic, simple, clean, plain, neat, sada, saada, सिंपल, सादा',
}
