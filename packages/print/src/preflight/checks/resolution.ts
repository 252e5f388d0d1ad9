import { makingOf } from '@printmarket/domain'
import { type Check, floorTo } from './check.ts'

/** The Ghent Workgroup's 2022 figures for digital print. */
const [WARNING_PPI, SERIOUS_PPI] = [149, 95]
/** From this far, an eye just resolves 149 ppi. */
const ARMS_LENGTH_MM = 600

export const lowResolution: Check = ({ sides, target: { categoryId, size } }) => {
  const distanceMm = makingOf(categoryId).readFromAfar ? Math.hypot(size.widthMm, size.heightMm) : 0
  const nearness = Math.min(1, ARMS_LENGTH_MM / distanceMm)
  const ppi = floorTo(Math.min(...sides.map(({ lowestPpi }) => lowestPpi)), 0)
  if (ppi >= Math.round(WARNING_PPI * nearness)) return undefined
  const severity = ppi < Math.round(SERIOUS_PPI * nearness) ? 'serious' : 'warning'
  const neededPpi = Math.ceil((WARNING_PPI * nearness) / 5) * 5
  return { severity, facts: { context: severity, ppi, neededPpi } }
}
