import { plainDigits } from '@printmarket/domain'

const DATE = String.raw`\d{1,2}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`
const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?`
const STAMP = `(?:${DATE},? ${TIME}|${TIME},? ${DATE})`

/** What is not the customer's words, and what takes its place, in order. */
const NOISE: [RegExp, string][] = [
  // A chat's timestamp and sender, as copied and as exported.
  [
    new RegExp(
      String.raw`(?:\[(?:${STAMP}|${TIME})\]|^${STAMP} -)(?: [^:\n]{1,40}:(?!//))?`,
      'gim',
    ),
    '\n',
  ],
  [/<(script|style)\b[^<>]{0,200}>[^<]{0,1000}<\/\1>/gi, '\n'],
  [/<\/?(?:br|p|div|li|h\d|tr)\b[^<>]{0,200}>/gi, '\n'],
  [/<\/?[a-z][a-z\d]{0,15}(?: [^<>]{0,200})?\/?>/gi, ' '],
  [/&amp;/gi, '&'],
  [/&nbsp;/gi, ' '],
  [/\]\(/g, ' '],
  [/^ ?(?:[-#>]{1,6}|\d{1,2}[.)]) /gm, ''],
  [/[*~`]|(?<![\p{L}\p{N}_])_{1,3}|_{1,3}(?![\p{L}\p{N}_@])/gu, ''],
  [/[®©]/g, ''],
  // People put emoji where they would put a comma.
  [/[\p{Extended_Pictographic}\p{So}\p{Sk}•·→<>{}[\]\\^]+/gu, ' | '],
  [/[\ufe00-\ufe0f\u20e3\p{Co}\p{Cs}\p{Cn}]|(?<!\p{M})[\u200c\u200d]/gu, ''],
  [/(?![\n\u200c\u200d])[\p{Cc}\p{Cf}]/gu, ''],
  [/[“”„]/g, '"'],
  [/(?<![\p{L}\p{N}])['‘]([^'‘’\n]{2,120})['’](?![\p{L}\p{N}])/gu, '"$1"'],
  [/ {2,}/g, ' '],
]

/** The words of typed or pasted text, with Western digits and without chat stamps, markup or emoji. */
export function cleanText(text: string): string {
  // Joiners are part of the spelling in Indian scripts, so they are kept from `plainDigits`.
  const plain = text
    .replaceAll('™', '')
    .replace(/[\r\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[^\s\u200c\u200d]+/g, plainDigits)
  return NOISE.reduce((rest, [noise, stead]) => rest.replace(noise, stead), plain).trim()
}
