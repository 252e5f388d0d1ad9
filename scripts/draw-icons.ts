import { join } from 'node:path'
import sharp from 'sharp'
import { appFolder } from './folders.ts'

type Inks = { line: string; quarter: string; ground?: string }

const ON_MAGENTA = { line: '#FAF7F2', quarter: '#FAF7F2', ground: '#C2006B' }
const WHITE = { line: '#FFFFFF', quarter: '#FFFFFF' }

/** `scale` is the share of the picture that the marks span. Crop marks blur when small, so those go without. */
type Icon = { file: string; px: number; inks: Inks; scale: number; plain?: true; round?: true }

const ICONS: Icon[] = [
  { file: 'assets/icon.png', px: 1024, inks: ON_MAGENTA, scale: 0.76 },
  // Android may cut an adaptive icon to a circle of 66 parts in 108.
  { file: 'assets/adaptive-icon.png', px: 1024, inks: WHITE, scale: 0.48 },
  { file: 'assets/notification-icon.png', px: 96, inks: WHITE, scale: 1.3, plain: true },
  {
    file: 'assets/splash.png',
    px: 768,
    inks: { line: '#1B1815', quarter: '#C2006B' },
    scale: 0.76,
  },
  {
    file: 'assets/splash-dark.png',
    px: 768,
    inks: { line: '#F4EFE7', quarter: '#FF6FB3' },
    scale: 0.76,
  },
  { file: 'assets/favicon.png', px: 96, inks: ON_MAGENTA, scale: 1.2, plain: true, round: true },
  { file: 'public/icons/192.png', px: 192, inks: ON_MAGENTA, scale: 0.76, round: true },
  { file: 'public/icons/512.png', px: 512, inks: ON_MAGENTA, scale: 0.76, round: true },
  { file: 'public/icons/maskable.png', px: 512, inks: ON_MAGENTA, scale: 0.62 },
]

const cropMarks = [0, 90, 180, 270]
  .map((turn) => `<path d="M36-41v-9M41-36h9" stroke-width="2.5" transform="rotate(${turn})"/>`)
  .join('')

/** A printer's registration target between crop marks, on a square of 100 about the origin. */
function draw({ px, inks, scale, plain, round }: Icon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${px}" height="${px}" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" rx="${round ? 22 : 0}" fill="${inks.ground ?? 'none'}"/>
    <g transform="scale(${scale})" fill="none" stroke="${inks.line}" stroke-width="4.5">
      <path d="M0 0v-23a23 23 0 0 1 23 23zM0 0v23a23 23 0 0 1-23-23z" fill="${inks.quarter}" stroke="none"/>
      <circle r="23"/>
      <path d="M0-35v70M-35 0h70"/>
      ${plain ? '' : cropMarks}
    </g>
  </svg>`
}

for (const icon of ICONS)
  await sharp(Buffer.from(draw(icon)))
    .png({ palette: true })
    .toFile(join(appFolder, icon.file))
