import { separate, softProof } from '../colour/press.ts'

/** sRGB pixels as they will look once printed. */
export function onPaper(rgb: Uint8Array): Uint8Array {
  return softProof(separate(rgb))
}

let shifts: Int16Array | undefined

/** How printing moves each channel of a colour, for 64 steps of red, green and blue. */
function tabulateShifts(): Int16Array {
  const colours = new Uint8Array(3 << 18)
  for (let cell = 0; cell < 1 << 18; cell++)
    for (let channel = 0; channel < 3; channel++)
      colours[3 * cell + channel] = Math.round((((cell >> (12 - 6 * channel)) & 63) * 255) / 63)
  return new Int16Array(onPaper(colours)).map((value, index) => value - (colours[index] ?? 0))
}

/** `onPaper` for a whole picture, in place and from a table, which is many times as fast. */
export function dull(rgb: Uint8Array): void {
  const table = (shifts ??= tabulateShifts())
  const pixels = new Uint8ClampedArray(rgb.buffer, rgb.byteOffset, rgb.length)
  for (let at = 0; at < pixels.length; at += 3) {
    const red = pixels[at] ?? 0
    const green = pixels[at + 1] ?? 0
    const blue = pixels[at + 2] ?? 0
    const cell = 3 * (((red >> 2) << 12) | ((green >> 2) << 6) | (blue >> 2))
    pixels[at] = red + (table[cell] ?? 0)
    pixels[at + 1] = green + (table[cell + 1] ?? 0)
    pixels[at + 2] = blue + (table[cell + 2] ?? 0)
  }
}
