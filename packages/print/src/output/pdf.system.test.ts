import { execFile } from 'node:child_process'
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { standardProducts } from '@printmarket/domain'
import sharp from 'sharp'
import { afterAll, expect, test } from 'vitest'
import { layOut } from '../design/lay-out.ts'
import { sampleWords } from '../design/sample-words.ts'
import { directionIds } from '../design/taste.ts'
import { formatOf, sampleDesign, sampleShops } from '../pictures/sample-shops.ts'
import { renderPdf, renderPreviews } from './render.ts'

const folder = await mkdtemp(join(tmpdir(), 'designs-'))
afterAll(() => rm(folder, { recursive: true }))

const run = async (program, ...args) =>
  (await promisify(execFile)(program, args, { cwd: folder, maxBuffer: 1 << 26 })).stdout
const format = (id) => formatOf(standardProducts.find((product) => product.id === id))
const PT_PER_MM = 72 / 25.4

async function print(name, design, picture) {
  const { pdf } = await renderPdf(design, { picture, createdAt: new Date('2027-01-06T10:00:00Z') })
  await writeFile(join(folder, `${name}.pdf`), pdf)
  return `${name}.pdf`
}

/** Ghostscript's plates for the first page, as ink percentages. */
async function separations(file, dpi) {
  await run('gs', '-q', '-sDEVICE=tiffsep', `-r${dpi}`, '-dLastPage=1', '-o', `${file}.tif`, file)
  const names = (await readdir(folder)).filter((name) => name.startsWith(`${file}(`))
  const read = async (name) =>
    (await sharp(join(folder, name)).extractChannel(0).raw().toBuffer()).map((value) =>
      Math.round((255 - value) / 2.55),
    )
  return Object.fromEntries(
    await Promise.all(names.map(async (name) => [/\((.*)\)/.exec(name)[1], await read(name)])),
  )
}

/** The share of a side on which poppler's picture of the PDF is plainly not the preview. */
async function mismatch(file, page, { widthMm, heightMm, bleedMm }, preview) {
  // A whole number of pixels of bleed lets the two pictures line up.
  const pxPerMm = Math.ceil(4800 / Math.max(widthMm, heightMm)) / 3
  await run(
    'pdftoppm',
    '-png',
    '-singlefile',
    '-f',
    `${page}`,
    '-r',
    `${pxPerMm * 25.4}`,
    file,
    file,
  )
  const [bleed, width, height] = [bleedMm, widthMm, heightMm].map((mm) => Math.round(mm * pxPerMm))
  const small = (image) => image.resize(200, 200, { fit: 'fill' }).raw().toBuffer()
  const theirs = await small(
    sharp(join(folder, `${file}.png`)).extract({ left: bleed, top: bleed, width, height }),
  )
  const ours = await small(sharp(preview).ensureAlpha())
  // Poppler also draws a sticker's die line, which is never printed.
  const isAtEdge = (pixel) =>
    [pixel % 200, Math.floor(pixel / 200)].some((at) => at === 0 || at === 199)
  const differs = (pixel) =>
    !isAtEdge(pixel) &&
    ours[pixel * 4 + 3] === 255 &&
    [0, 1, 2].some(
      (channel) => Math.abs(ours[pixel * 4 + channel] - theirs[pixel * 3 + channel]) > 48,
    )
  return Array.from({ length: 200 * 200 }, (_, pixel) => pixel).filter(differs).length / (200 * 200)
}

const cases = standardProducts.map((product, index) => {
  const shop = {
    ...Object.values(sampleShops)[index % 19],
    words: sampleWords[index % sampleWords.length].usual,
  }
  return [
    product.id,
    sampleDesign(shop, directionIds[index % directionIds.length], formatOf(product)),
  ]
})

test.concurrent.for(cases)(
  'a %s is sound, the right size, within the ink limit and like its preview',
  async ([name, design]) => {
    const file = await print(name, design)
    const { scenes } = layOut(design)
    const [{ widthMm, heightMm, bleedMm }] = scenes
    expect(await run('qpdf', '--check', file)).toContain('No syntax or stream encoding errors')

    const info = await run('pdfinfo', '-box', file)
    expect(info).toMatch(new RegExp(`Pages: +${scenes.length}\\n`))
    expect(info).toMatch(/PDF version: +1\.6/)
    expect(info).toMatch(/PDF subtype: +PDF\/X-4/)
    const boxMm = (kind) =>
      new RegExp(`${kind}Box: +(.*)`)
        .exec(info)[1]
        .split(/ +/)
        .map((points) => points / PT_PER_MM)
    const near = (...lengths) => lengths.map((mm) => expect.closeTo(mm, 1))
    expect(boxMm('Trim')).toEqual(near(bleedMm, bleedMm, widthMm + bleedMm, heightMm + bleedMm))
    expect(boxMm('Bleed')).toEqual(near(0, 0, widthMm + 2 * bleedMm, heightMm + 2 * bleedMm))
    expect(boxMm('Media')).toEqual(boxMm('Bleed'))

    const { Cyan, Magenta, Yellow, Black, ...spots } = await separations(
      file,
      Math.ceil(15_000 / widthMm),
    )
    expect(
      Cyan.reduce(
        (most, cyan, at) => Math.max(most, cyan + Magenta[at] + Yellow[at] + Black[at]),
        0,
      ),
    ).toBeLessThanOrEqual(300)
    expect(Object.keys(spots)).toEqual(
      design.format.categoryId === 'stickers' ? ['CutContour'] : [],
    )

    const { sides } = await renderPreviews(design, { encoding: 'png' })
    for (const [index, scene] of scenes.entries())
      expect(await mismatch(file, index + 1, scene, sides[index].preview)).toBeLessThan(0.005)
  },
)

test('the file has what PDF/X-4 asks for, and no RGB', async () => {
  const shop = { ...sampleShops.sweets, words: { business: 'राम & <Sons>' } }
  const file = await print('marked', sampleDesign(shop, 'rangoli', format('flyer')))
  const objects = await run('qpdf', '--qdf', file, '-')
  expect(objects.match(/\/S \/GTS_PDFX/g)).toHaveLength(1)
  expect(objects).toMatch(/\/DestOutputProfile[^]*\/ID \[/)
  expect(objects).toContain('/Trapped /False')
  expect(objects).not.toMatch(/\/DeviceRGB|\/Annots|\/Encrypt|\/Font|\d (?:rg|RG) /)

  const [info, xmp] = [await run('pdfinfo', '-isodates', file), await run('pdfinfo', '-meta', file)]
  expect(info).toMatch(/Title: +राम & <Sons>/)
  expect(info).toMatch(/CreationDate: +2027-01-06T10:00:00Z/)
  expect(xmp).toContain('राम &#38; &#60;Sons&#62;')
  expect(xmp.match(/Date>2027-01-06T10:00:00Z/g)).toHaveLength(3)
  for (const tag of [
    'pdfxid:GTS_PDFXVersion',
    'pdf:Trapped',
    'xmpMM:DocumentID',
    'xmpMM:VersionID',
    'xmpMM:RenditionClass',
  ])
    expect(xmp).toContain(`<${tag}>`)
})

test('small black text is on the black plate alone', async () => {
  const design = sampleDesign(sampleShops.architect, 'swiss-grid', format('visiting-card'))
  const { box } = layOut(design).scenes[0].items.find(
    (item) => item.source === 'meera@aangan.example',
  )
  const plates = await separations(await print('black', design), 254)
  const row = Math.round((box.y + box.h / 2 + 3) * 10) * 950
  const inkAcross = (plate) =>
    Math.max(...plate.subarray(row + (box.x + 3) * 10, row + (box.x + box.w + 3) * 10))
  expect([plates.Cyan, plates.Magenta, plates.Yellow, plates.Black].map(inkAcross)).toEqual([
    0, 0, 0, 100,
  ])
})

test.for([
  ['upi', 'square-sticker', 'upi://pay?pa=shop@example&pn=Gokul%20Sweets&cu=INR'],
  ['site', 'flyer', 'https://gokul.example'],
  ['contact', 'visiting-card', 'MECARD:N:Gokul Sweets;TEL:+919876543210;;'],
])('zbar reads the %s code on a %s', async ([qr, product, payload]) => {
  const words = {
    business: 'Gokul Sweets',
    phones: ['98765 43210'],
    site: 'gokul.example',
    upiId: 'shop@example',
  }
  const design = sampleDesign({ ...sampleShops.sweets, words, qr }, 'dark-foil', format(product))
  const file = await print(qr, design)
  await run(
    'pdftoppm',
    '-png',
    '-singlefile',
    '-f',
    `${layOut(design).scenes.length}`,
    '-r',
    '300',
    file,
    qr,
  )
  expect(
    (
      await run(
        'zbarimg',
        '--quiet',
        '--raw',
        '--nodbus',
        '-Sdisable',
        '-Sqrcode.enable',
        `${qr}.png`,
      )
    ).trim(),
  ).toBe(payload)
})

test('joined letters and a logo with transparency print as they preview', async () => {
  const words = { business: 'श्री कृष्णा प्रिंटर्स ₹499', tagline: 'ஸ்ரீ முருகன் அச்சகம்' }
  const design = sampleDesign({ ...sampleShops.sweets, words }, 'split-panel', format('flyer'))
  const mark =
    '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300"><path d="M0 0H400L0 300Z" fill="#0a58c0"/></svg>'
  const picture = { role: 'logo', bytes: await sharp(Buffer.from(mark)).png().toBuffer() }
  const file = await print('scripts', design, picture)
  const { sides } = await renderPreviews(design, { picture, encoding: 'png' })
  const [scene] = layOut(design).scenes
  expect(await mismatch(file, 1, scene, sides[0].preview)).toBeLessThan(0.005)

  const other = await renderPreviews(
    { ...design, words: { ...words, business: 'श्री गणेश प्रिंटर्स ₹499' } },
    { picture, encoding: 'png' },
  )
  expect(await mismatch(file, 1, scene, other.sides[0].preview)).toBeGreaterThan(0.005)
})

test('a 20 ft banner keeps its size within the limit on page units', async () => {
  const size = { widthMm: 6096, heightMm: 1219.2 }
  const file = await print(
    'long',
    sampleDesign(sampleShops.dhaba, 'bazaar-signboard', { ...format('banner'), size }),
  )
  const objects = await run('qpdf', '--qdf', file, '-')
  const [left, , right] = /\/TrimBox \[([^\]]*)/.exec(objects)[1].trim().split(/\s+/)
  expect(Number(right)).toBeLessThan(14_400)
  expect(((right - left) * /\/UserUnit (\d+)/.exec(objects)[1]) / PT_PER_MM).toBeCloseTo(6096)
})
