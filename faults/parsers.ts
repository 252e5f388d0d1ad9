import { typedLength } from '@printmarket/contract'
import {
  limits,
  parsePastedLocation,
  parsePhone,
  parseRupees,
  readPastedCard,
} from '@printmarket/domain'
import { readChange, readPrompt } from '@printmarket/print'
import { rounded } from '../bench/figures.ts'
import { type Random, seeded } from '../bench/random.ts'
import { Tally } from './tally.ts'
import type { Options } from './trial.ts'

/** Stands for a careless paste into a field that states no limit. */
const LONG_PASTE = 100_000

type Parser = {
  read(text: string): unknown
  longest: number
  /** Parted by `|`: scraps of what it expects, so that a jumble gets past its first test. */
  scraps: string
}

const NOISE = [
  ...' \n\t,.-/:()"\'*@_0a₹५\u0000\ud800\u200d\u0301\ufdfa'.split(''),
  ...'1 |1,|1.|A |a.|🎉|श्री|constructor'.split('|'),
]
const DETAILS =
  'Asha Sweets|98765 43210|+91|a@b.in|www.|asha@oksbi|24AAKFO1234B1ZC|MG Road|20% off|and|phone'
const words = {
  business: 'Asha Sweets',
  goods: ['Ladoo'],
  phones: ['98765 43210'],
  address: 'Pune',
}
const listed = [{ name: 'Sides', labels: ['One side', 'Both sides'] }]

const parsers: Record<string, Parser> = {
  prompt: {
    read: readPrompt,
    longest: limits.promptLength,
    scraps: `${DETAILS}|card for|Dr.|called|we sell|near|Name:|blue|banana hai|since 1985|1 May|Pvt Ltd|&`,
  },
  refine: {
    read: (text) => readChange(text, words),
    longest: limits.promptLength,
    scraps: `${DETAILS}|change|to|add|remove|name|bigger|not|blue|ki jagah|Ladoo|instead of|keep|qr|karo`,
  },
  rupees: { read: parseRupees, longest: LONG_PASTE, scraps: 'Rs.|1,00|000|.50|/-|only|+|रु' },
  length: {
    read: (text) => typedLength.safeParse(text),
    longest: LONG_PASTE,
    scraps: '8|.5|1,000|e9',
  },
  phone: {
    read: parsePhone,
    longest: LONG_PASTE,
    scraps: '+91|98765|43210|(+|ext.|tel:|;phone-context=|#',
  },
  location: {
    read: parsePastedLocation,
    longest: LONG_PASTE,
    scraps: 'https://maps.example/|/dir/|/place/|?q=|!3d|!4d|12.97|77|°|58′|N|E|lat|%2C|geo:|+',
  },
  'rate card': {
    read: (text) => readPastedCard(text, listed),
    longest: LONG_PASTE,
    scraps:
      'One side|Both sides|Qty|100|1,000|2k|pcs|Rs. 180/-|500 cards - ₹500\n|\t100\t1000\n|A4\t180\t900\n|gsm|x|;|for',
  },
}

/** A jumble, or a run of one scrap that ends badly, which is what makes a pattern backtrack. */
function textFor({ longest, scraps }: Parser, random: Random): string {
  const own = scraps.split('|')
  const gap = random.oneOf(['', ' '])
  const jumble = (count: number): string =>
    Array.from({ length: count }, () => random.oneOf(random.oneOf([own, NOISE])) + gap).join('')
  if (random.below(2) === 0)
    return jumble(1 + random.below(random.oneOf([8, 40, 250]))).slice(0, longest)
  const [start, run, end] = [
    jumble(random.below(3)),
    jumble(1 + random.below(2)),
    jumble(random.below(3)),
  ]
  const room = Math.min(longest, random.oneOf([60, 290, 1000, 1000, 4000, 4000, longest]))
  const line = start + run.repeat(Math.max(0, room - start.length - end.length) / run.length) + end
  // A limit on each line is none on their number.
  return random.below(8) === 0 ? `${line}\n`.repeat(longest / (line.length + 1)) : line
}

/** The thread's own time, which a busy machine does not stretch. */
function cpuMs(parser: Parser, text: string): number {
  const before = process.threadCpuUsage()
  try {
    parser.read(text)
  } catch (cause) {
    throw new Error(`A parser threw on ${JSON.stringify(text).slice(0, 2000)}`, { cause })
  }
  const { user, system } = process.threadCpuUsage(before)
  return (user + system) / 1000
}

/** Fails if a parser throws. Times are only reported. */
export async function fuzzParsers({ seed, long }: Options): Promise<Tally> {
  const [random, tally, count] = [seeded(seed), new Tally(), long ? 10_000 : 500]
  tally.set('texts for each parser', count)
  for (const [name, parser] of Object.entries(parsers)) {
    let worst = { ms: 0, text: '' }
    for (let done = 0; done < count; done++) {
      const text = textFor(parser, random)
      if (cpuMs(parser, text) <= worst.ms) continue
      // The first time may hold compiling, or a collection of garbage.
      const ms = cpuMs(parser, text)
      if (ms > worst.ms) worst = { ms, text }
    }
    const example = `${worst.text.length} characters from ${JSON.stringify(worst.text.slice(0, 24))}`
    tally.set(`${name}: worst CPU ms, on ${example}`, rounded(worst.ms))
  }
  return tally
}
