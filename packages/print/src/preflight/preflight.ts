import {
  type Adjustments,
  type Finding,
  type FindingCode,
  findingCodes,
  severities,
  type PrintTarget,
} from '@printmarket/domain'
import type { Pictures } from '../uploads/pictures.ts'
import { readUpload } from '../uploads/read-upload.ts'
import type { Upload, UploadFormat, UploadProblem } from '../uploads/upload.ts'
import type { Check, Side } from './checks/check.ts'
import { rgbColour } from './checks/colour.ts'
import { fontMissing, smallText, thinLine } from './checks/detail.ts'
import { nearEdge, noBleed, wrongShape } from './checks/edges.ts'
import { blankPage, pageCount } from './checks/pages.ts'
import { lowResolution } from './checks/resolution.ts'
import { drawSide } from './draw-side.ts'
import { fit } from './fit.ts'
import { bleedOf } from './piece.ts'

const checks: Record<FindingCode, Check> = {
  low_resolution: lowResolution,
  wrong_shape: wrongShape,
  no_bleed: noBleed,
  near_edge: nearEdge,
  font_missing: fontMissing,
  small_text: smallText,
  thin_line: thinLine,
  page_count: pageCount,
  blank_page: blankPage,
  rgb_colour: rgbColour,
}

type Verdict = { adjustments: Adjustments; findings: Finding[] }

/** The size is of the first page as displayed, and for a PDF as trimmed. */
export type Report = Verdict & { format: UploadFormat; pages: number } & (
    | { widthMm: number; heightMm: number }
    | { widthPx: number; heightPx: number }
  )

async function examine(
  upload: Upload,
  target: PrintTarget,
  asked: Partial<Adjustments>,
): Promise<Verdict & { sides: Side[] }> {
  const { adjustments, sides: fitted } = fit(upload, target, asked)
  const sides: Side[] = []
  for (const side of fitted)
    sides.push({
      ...side,
      ...side.page.marks(side.toPiece, side.art),
      ...(await drawSide(side, target)),
    })
  const findings: Finding[] = []
  for (const code of findingCodes) {
    const found = await checks[code]({ upload, target, adjustments, sides })
    if (found) findings.push({ code, ...found })
  }
  findings.sort((a, b) => severities.indexOf(b.severity) - severities.indexOf(a.severity))
  return { adjustments, findings, sides }
}

/** What a file is, and what would go wrong if it were printed as it is. */
export function preflight(bytes: Uint8Array, target: PrintTarget): Promise<Report | UploadProblem> {
  return readUpload(bytes, async (upload) => {
    const {
      sides: [front],
      ...verdict
    } = await examine(upload, target, {})
    const { w = 0, h = 0 } = front?.page.trim ?? front?.page.whole ?? {}
    const size =
      upload.format === 'pdf'
        ? { widthMm: Number(w.toFixed(2)), heightMm: Number(h.toFixed(2)) }
        : { widthPx: w, heightPx: h }
    return { format: upload.format, pages: upload.pages, ...size, ...verdict }
  })
}

/** The same check of a file as adjusted, with pictures of each side in the colours that paper will give. */
export function checkFile(
  bytes: Uint8Array,
  target: PrintTarget,
  asked: Partial<Adjustments> = {},
): Promise<(Verdict & { sides: Pictures[] }) | UploadProblem> {
  return readUpload(bytes, async (upload) => {
    const { sides, ...verdict } = await examine(upload, target, asked)
    // The `preflight` command draws no pictures, and starts sooner without these.
    const [{ picturesOf }, { dull }] = await Promise.all([
      import('../uploads/pictures.ts'),
      import('./on-paper.ts'),
    ])
    if (verdict.findings.some(({ code }) => code === 'rgb_colour'))
      for (const { raster } of sides) dull(raster.pixels)
    const { x, y, w, h } = bleedOf(target)
    const pictures = sides.map(({ raster }) => picturesOf(raster, { across: -x / w, down: -y / h }))
    return { ...verdict, sides: await Promise.all(pictures) }
  })
}
