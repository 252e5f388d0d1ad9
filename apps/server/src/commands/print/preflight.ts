import { Refusal, sayFinding } from '@printmarket/contract'
import type { PrintFormat } from '@printmarket/domain'
import { preflight as check, type Report } from '@printmarket/print/preflight'
import { orRefuseFile } from '../../platform/workers/upload-refusal.ts'
import { formatOf, type FormatOptions, readArtwork } from './print-input.ts'

function inWords(report: Report, { productId, size, sides }: PrintFormat): string {
  const { format, pages, adjustments, findings } = report
  const measures =
    'widthMm' in report
      ? `${report.widthMm} × ${report.heightMm} mm`
      : `${report.widthPx} × ${report.heightPx} px`
  const piece = `${Math.round(size.widthMm)} × ${Math.round(size.heightMm)} mm, ${sides === 1 ? 'one side' : 'both sides'}`
  const heading = `${format.toUpperCase()}, ${pages} ${pages === 1 ? 'page' : 'pages'}, ${measures}
Checked as ${productId}: ${piece}${adjustments.rotation ? ', turned to fit' : ''}`
  const paragraphs = findings.map(
    (finding) =>
      `${finding.severity.toUpperCase()}: ${sayFinding(finding, 'title')} (${finding.code})\n${sayFinding(finding)}`,
  )
  return [heading, ...(findings.length > 0 ? paragraphs : ['Ready to print.'])].join('\n\n')
}

function inJson({ findings, ...facts }: Report): string {
  const worded = findings.map((finding) => ({ ...finding, message: sayFinding(finding) }))
  return JSON.stringify({ ...facts, findings: worded })
}

export async function preflight(
  file: string,
  { json, ...options }: FormatOptions & { json?: boolean },
): Promise<void> {
  try {
    const format = formatOf(options)
    const report = orRefuseFile(await check(await readArtwork(file), format))
    console.log(json ? inJson(report) : inWords(report, format))
  } catch (error) {
    if (json && error instanceof Refusal)
      console.log(JSON.stringify({ code: error.code, message: error.message, ...error.facts }))
    throw error
  }
}
