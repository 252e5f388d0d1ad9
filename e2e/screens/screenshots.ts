import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { chromium, type Page } from '@playwright/test'
import { root } from '../../scripts/folders.ts'
import config from '../playwright.config.ts'
import startDemo from '../start-demo.ts'
import { newCast } from './cast.ts'
import { type State, states } from './table.ts'
import { visit } from './visit.ts'

const TALLEST_PX = 4000

const { values: options, positionals: sought } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['360', '1280'] },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    language: { type: 'string', default: 'en-IN' },
    text: { type: 'string', default: '100' },
    long: { type: 'boolean', default: false },
    out: { type: 'string', default: join(root, 'test-results/screenshots') },
  },
})

/** Enlarges text and nothing else, as a phone's font setting does. */
function enlargeText(page: Page, percent: number): Promise<void> {
  return page.evaluate((scale) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')]
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text)
      return { text, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }
    })
    for (const { text, fontSize, lineHeight } of sizes) {
      text.style.fontSize = `${fontSize * scale}px`
      if (lineHeight) text.style.lineHeight = `${lineHeight * scale}px`
    }
  }, percent / 100)
}

/** Screens scroll inside the window, so a picture of all of one needs a taller window. */
function hiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const within = document.querySelector('[role=dialog]') ?? document
    const scrollers = [...within.querySelectorAll('div')].filter((one) =>
      /auto|scroll/.test(getComputedStyle(one).overflowY),
    )
    return Math.max(0, ...scrollers.map((one) => one.scrollHeight - one.clientHeight))
  })
}

async function shoot(page: Page, state: State, width: number): Promise<void> {
  const height = width < 900 ? 740 : 800
  await page.setViewportSize({ width, height })
  const settle = await visit(page, state, cast)
  if (options.text !== '100') await enlargeText(page, Number(options.text))
  const whole = Math.min(height + (await hiddenHeight(page)), TALLEST_PX)
  await page.setViewportSize({ width, height: whole })
  // Pictures that the taller window has just uncovered would otherwise be painted late.
  await page.evaluate(() => [...document.images].forEach((image) => (image.decoding = 'sync')))
  for (const scheme of options.scheme) {
    await page.emulateMedia({ colorScheme: scheme === 'dark' ? 'dark' : 'light' })
    await settle()
    await page.screenshot({ path: join(options.out, `${state.name}.${width}.${scheme}.png`) })
  }
}

const chosen = states
  .filter(({ name }) => !sought.length || sought.some((pattern) => name.match(pattern)))
  .filter(({ press }) => !press || options.language.startsWith('en'))
if (!chosen.length) throw new Error(`No state's name matches ${sought.join(' or ')}.`)

await using held = new AsyncDisposableStack()
const stopDemo = await startDemo()
if (stopDemo) held.defer(stopDemo)
const baseURL = process.env.DEMO_URL ?? ''
const cast = await newCast(baseURL, options)
const browser = held.use(await chromium.launch(config.use?.launchOptions))
const context = await browser.newContext({
  baseURL,
  locale: options.language,
  timezoneId: config.use?.timezoneId,
  serviceWorkers: 'block',
})

for (const state of chosen) {
  for (const width of options.width) {
    await using page = await context.newPage()
    await shoot(page, state, Number(width)).catch((error: unknown) => {
      console.error(`${state.name} at ${width} px failed:`, error)
      process.exitCode = 1
    })
  }
  console.error(state.name)
}
console.log(options.out)
