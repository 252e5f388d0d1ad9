export const lightColors = {
  ground: '#FAF7F2',
  card: '#FFFFFF',
  sunken: '#F1ECE3',
  hairline: '#E3DCD0',
  outline: '#8C8478',
  ink: '#1B1815',
  muted: '#655E55',
  accent: '#C2006B',
  onAccent: '#FFFFFF',
  accentWash: '#FCE8F2',
  cyan: '#00657F',
  cyanWash: '#DFF3F8',
  amber: '#835200',
  amberWash: '#FDF0D3',
  green: '#17683A',
  greenWash: '#E0F3E6',
  red: '#B3261E',
  redWash: '#FCE9E7',
  scrim: 'rgba(27, 24, 21, 0.5)',
}

export type Colors = typeof lightColors

export const darkColors: Colors = {
  ground: '#151311',
  card: '#201D1A',
  sunken: '#2B2723',
  hairline: '#38332D',
  outline: '#857D72',
  ink: '#F4EFE7',
  muted: '#B2AA9E',
  accent: '#FF6FB3',
  onAccent: '#240012',
  accentWash: '#3B1628',
  cyan: '#67D0EC',
  cyanWash: '#10303A',
  amber: '#F3C05C',
  amberWash: '#382A0C',
  green: '#72D598',
  greenWash: '#12301E',
  red: '#FF9A90',
  redWash: '#3D1815',
  scrim: 'rgba(0, 0, 0, 0.65)',
}

/** Cyan is under way, amber is waiting, green is done and red is refused. */
export type Tone = 'neutral' | 'accent' | 'cyan' | 'amber' | 'green' | 'red'

export function toneColors(tone: Tone): { ink: keyof Colors; wash: keyof Colors } {
  return tone === 'neutral' ? { ink: 'muted', wash: 'sunken' } : { ink: tone, wash: `${tone}Wash` }
}

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 }
export const radius = { control: 8, card: 12, round: 999 }

export const MIN_TARGET = 44
export const WIDE_FROM = 900
export const contentWidths = { narrow: 680, wide: 1120, full: undefined }

export const textSizes = {
  display: { fontSize: 28, lineHeight: 34, fontFamily: 'AnekLatinBold' },
  title: { fontSize: 20, lineHeight: 26, fontFamily: 'AnekLatinSemiBold' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
}

/** Anek Latin has no Devanagari, whose vowel signs also need more room above and below the line. */
export const devanagariSizes = {
  ...textSizes,
  display: { fontSize: 26, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 19, lineHeight: 28, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 18 },
} as const
