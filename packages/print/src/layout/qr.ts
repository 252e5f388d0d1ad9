import { create } from 'qrcode'
import { BLACK, WHITE } from '../colour/ink.ts'
import { at, times } from '../scene/geometry.ts'
import { roundRect } from '../scene/paths.ts'
import { fill, place } from '../scene/scene.ts'
import { type Block, figure } from './block.ts'

/** The finest module that a phone reads from paper at arm's length. */
const SMALLEST_MODULE_MM = 0.36
const QUIET_MODULES = 4

type Symbol = { modules: number; path: string }

function encode(payload: string): Symbol {
  const { modules } = create(payload, { errorCorrectionLevel: 'M' })
  const rows = times(modules.size, (y) => {
    const bits = times(modules.size, (x) => (modules.get(y, x) ? '1' : '0')).join('')
    return [...bits.matchAll(/1+/g)].map(
      (run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}Z`,
    )
  })
  return { modules: modules.size, path: rows.flat().join('') }
}

/** A layout asks for the same code at many sizes. */
let latest: { payload: string; symbol: Symbol } | undefined

/** Black ink on bare paper with its quiet zone, and larger than `side` if it must be to scan. */
export function qrBlock(payload: string, side: number): Block {
  if (latest?.payload !== payload) latest = { payload, symbol: encode(payload) }
  const { modules, path } = latest.symbol
  const across = modules + 2 * QUIET_MODULES
  const module = Math.max(SMALLEST_MODULE_MM, side / across)
  const quiet = QUIET_MODULES * module
  return figure(module * across, module * across, (box) => {
    const code = place(at(box.x + quiet, box.y + quiet, module), fill(path, BLACK))
    return [{ kind: 'qr', payload, box, items: [fill(roundRect(box, 2 * module), WHITE), code] }]
  })
}
