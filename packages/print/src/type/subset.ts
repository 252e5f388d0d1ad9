import { readFileSync } from 'node:fs'
import { type Face, fontFileOf } from './faces.ts'

type Call =
  | 'malloc'
  | 'free'
  | `hb_blob_${'create' | 'destroy' | 'get_data' | 'get_length'}`
  | `hb_face_${'create' | 'destroy' | 'reference_blob'}`
  | 'hb_set_add'
  | `hb_subset_input_${'create_or_fail' | 'destroy' | 'glyph_set' | 'set_flags'}`
  | 'hb_subset_or_fail'
type Subsetter = Record<Call, (...values: number[]) => number> & { memory: WebAssembly.Memory }

const MEMORY_MODE_WRITABLE = 2
const RETAIN_GIDS = 0x2
const NO_LAYOUT_CLOSURE = 0x200

let subsetter: Subsetter | undefined

function load(): Subsetter {
  const wasm = readFileSync(new URL(import.meta.resolve('harfbuzzjs/dist/harfbuzz-subset.wasm')))
  return new WebAssembly.Instance(new WebAssembly.Module(wasm)).exports as Subsetter
}

/** A TrueType file with only these glyphs of a face, under the same ids. */
export function subsetOf(face: Face, glyphIds: Iterable<number>): Uint8Array {
  const hb = (subsetter ??= load())
  using cleanup = new DisposableStack()
  const file = fontFileOf(face.name)
  const address = cleanup.adopt(hb.malloc(file.length), hb.free)
  new Uint8Array(hb.memory.buffer).set(file, address)
  const bytes = cleanup.adopt(
    hb.hb_blob_create(address, file.length, MEMORY_MODE_WRITABLE, 0, 0),
    hb.hb_blob_destroy,
  )
  const whole = cleanup.adopt(hb.hb_face_create(bytes, 0), hb.hb_face_destroy)

  const wanted = cleanup.adopt(hb.hb_subset_input_create_or_fail(), hb.hb_subset_input_destroy)
  hb.hb_subset_input_set_flags(wanted, RETAIN_GIDS | NO_LAYOUT_CLOSURE)
  for (const id of glyphIds) hb.hb_set_add(hb.hb_subset_input_glyph_set(wanted), id)
  const subset = cleanup.adopt(hb.hb_subset_or_fail(whole, wanted), hb.hb_face_destroy)
  if (!subset) throw new Error(`HarfBuzz could not subset ${face.name.join(' ')}`)

  const blob = cleanup.adopt(hb.hb_face_reference_blob(subset), hb.hb_blob_destroy)
  const start = hb.hb_blob_get_data(blob, 0)
  return new Uint8Array(hb.memory.buffer.slice(start, start + hb.hb_blob_get_length(blob)))
}
