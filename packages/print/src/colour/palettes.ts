import type { ColourName, Mood } from '../brief/brief.ts'

/** Four sRGB colours: a dark and a full strength of the lead hue, a bright foil to it, and a paper. */
export type Palette = { deep: string; main: string; accent: string; paper: string }

type Row = [
  lead: ColourName,
  foil: ColourName,
  deep: string,
  main: string,
  accent: string,
  paper: string,
  ...moods: Mood[],
]

// prettier-ignore
const rows: Row[] = [
  ['red', 'gold', '#6d0f14', '#b9181f', '#f2c14e', '#fff6e6', 'festive', 'traditional'],
  ['red', 'yellow', '#7a1010', '#d0201a', '#ffd21f', '#fffaea', 'bold', 'playful'],
  ['red', 'black', '#1c1a1b', '#cf1f2b', '#f4b6a6', '#faf6f2', 'modern', 'bold', 'minimal'],
  ['maroon', 'gold', '#45091a', '#7d1230', '#e3b65c', '#fbf3e4', 'traditional', 'elegant', 'classic'],
  ['maroon', 'saffron', '#520f14', '#8f1d21', '#f7a325', '#fff4df', 'festive', 'traditional'],
  ['maroon', 'pink', '#421222', '#7b2443', '#f0b3ae', '#fdf3f0', 'elegant', 'minimal'],
  ['orange', 'navy', '#16264a', '#ee6a1f', '#ffc15a', '#fff7ee', 'modern', 'bold'],
  ['orange', 'cream', '#5c2411', '#b8481f', '#f3c383', '#fcf3e6', 'classic', 'playful', 'minimal'],
  ['saffron', 'maroon', '#651414', '#f28c13', '#ffd357', '#fff6e0', 'festive', 'traditional'],
  ['saffron', 'green', '#14452c', '#f59319', '#ffd978', '#fffaec', 'bold', 'traditional'],
  ['yellow', 'black', '#1b1a18', '#ffc814', '#ffdf5e', '#fffbea', 'bold', 'modern'],
  ['yellow', 'blue', '#14306b', '#fbc21d', '#ffe07a', '#fffbee', 'playful', 'bold'],
  ['gold', 'brown', '#33210f', '#8a6220', '#e6c274', '#fbf5e6', 'elegant', 'classic'],
  ['green', 'gold', '#0b3326', '#14603f', '#e2bd66', '#f8f5e8', 'elegant', 'classic', 'traditional'],
  ['green', 'yellow', '#12401f', '#1f7a35', '#f7d436', '#f9fbec', 'bold', 'playful'],
  ['green', 'cream', '#263a2c', '#4f6f52', '#e3c9a0', '#f6f3ea', 'minimal', 'elegant'],
  ['green', 'orange', '#0d3b2e', '#12714b', '#f9a03a', '#fdf8ec', 'modern', 'festive'],
  ['teal', 'orange', '#073b44', '#0a7279', '#f9a858', '#f4faf8', 'modern', 'playful'],
  ['teal', 'gold', '#06343c', '#0b5f68', '#e5be6a', '#f9f5ea', 'elegant', 'traditional', 'festive'],
  ['teal', 'green', '#0a3a47', '#087684', '#8fd9c4', '#f1faf9', 'minimal', 'modern'],
  ['blue', 'yellow', '#0e2a62', '#1553b0', '#ffcd2e', '#f5f9ff', 'bold', 'playful'],
  ['blue', 'teal', '#0b2c55', '#1266ae', '#7fd3ea', '#f2f8fc', 'modern', 'minimal'],
  ['blue', 'orange', '#14275c', '#27499c', '#f99b45', '#fbf7f0', 'modern', 'traditional'],
  ['navy', 'gold', '#0d1a38', '#1b3263', '#dcb667', '#faf6ec', 'classic', 'elegant'],
  ['navy', 'pink', '#131f43', '#263c78', '#f79a88', '#fdf6f2', 'modern', 'playful'],
  ['navy', 'silver', '#101d33', '#25436b', '#b9c9da', '#f4f7fa', 'minimal', 'classic'],
  ['purple', 'gold', '#2c0f44', '#582580', '#efc35c', '#fbf5ee', 'festive', 'elegant', 'traditional'],
  ['purple', 'pink', '#311a52', '#6a3d9c', '#f7aecb', '#faf5fc', 'playful', 'modern'],
  ['pink', 'saffron', '#5e0a37', '#c2156a', '#fdb827', '#fff4ee', 'festive', 'bold', 'traditional'],
  ['pink', 'gold', '#55202f', '#ad4a66', '#f0cba0', '#fdf2f0', 'elegant', 'classic'],
  ['pink', 'brown', '#47231d', '#f3a3b3', '#fbdcb4', '#fff5f2', 'playful', 'minimal'],
  ['brown', 'cream', '#2f1b12', '#6b3f26', '#e5b97f', '#faf2e5', 'classic', 'traditional', 'minimal'],
  ['brown', 'orange', '#351a0e', '#7c3a17', '#f6a23a', '#fff5e4', 'bold', 'playful'],
  ['grey', 'yellow', '#22272c', '#48525b', '#f6c638', '#f5f5f3', 'modern', 'minimal'],
  ['silver', 'blue', '#232a33', '#5b6773', '#c5ced6', '#f4f6f8', 'minimal', 'elegant'],
  ['black', 'gold', '#141312', '#2b2825', '#d9b464', '#f9f5ec', 'elegant', 'classic'],
  ['black', 'orange', '#151515', '#2d2d2f', '#fa7f26', '#f7f5f2', 'bold', 'modern'],
  ['black', 'silver', '#141516', '#2e3134', '#c7ccd1', '#f6f6f6', 'minimal', 'modern'],
]

export type ListedPalette = { lead: ColourName; foil: ColourName; moods: Mood[]; colours: Palette }

export const palettes: ListedPalette[] = rows.map(
  ([lead, foil, deep, main, accent, paper, ...moods]) => ({
    lead,
    foil,
    moods,
    colours: { deep, main, accent, paper },
  }),
)

/** Each colour that a customer can name, as a ground or text, and as an accent on a dark ground. */
export const swatches: Record<ColourName, { full: string; bright: string }> = {
  red: { full: '#c4191f', bright: '#ee4b3c' },
  maroon: { full: '#6d1028', bright: '#b53a50' },
  orange: { full: '#ee6a1f', bright: '#fa8f35' },
  saffron: { full: '#f59319', bright: '#f9a825' },
  yellow: { full: '#ffd021', bright: '#ffd42e' },
  gold: { full: '#d4a849', bright: '#e3b95f' },
  green: { full: '#17693a', bright: '#7cc466' },
  teal: { full: '#0a6f78', bright: '#55c6c0' },
  blue: { full: '#1553b0', bright: '#6db9ee' },
  navy: { full: '#12224a', bright: '#6f8fc9' },
  purple: { full: '#582580', bright: '#b896dc' },
  pink: { full: '#f2a0bb', bright: '#f7a3c0' },
  brown: { full: '#5e3720', bright: '#c39262' },
  cream: { full: '#fbf1dc', bright: '#f7e6c2' },
  white: { full: '#ffffff', bright: '#ffffff' },
  grey: { full: '#525a62', bright: '#b4bac0' },
  silver: { full: '#cdd2d7', bright: '#c9cfd5' },
  black: { full: '#141414', bright: '#1c1c1c' },
}
