import { readFile } from 'node:fs/promises'
import { type Face, fontFileOf } from './faces.ts'

type Call =
  | 'malloc'
  | 'hb_blob_create'
  | 'hb_blob_get_data'
  | 'hb_blob_get_length'
  | 'hb_face_create'
  | 'hb_face_reference_blob'
  | 'hb_set_add'
  | 'hb_subset_input_create_or_fail'
  | 'hb_subset_input_glyph_set'
  | 'hb_subset_input_set_flags'
  | 'hb_subset_or_fail'
type Subsetter = Record<Call, (...values: number[]) => number> & { memory: WebAssembly.Memory }

const MEMORY_MODE_WRITABLE = 2
const RETAIN_GIDS = 0x2
const NO_LAYOUT_CLOSURE = 0x200

let compiling: Promise<WebAssembly.Module> | undefined

async function compile(): Promise<WebAssembly.Module> {
  const url = import.meta.resolve('harfbuzzjs/dist/harfbuzz-subset.wasm')
  return WebAssembly.compile(await readFile(new URL(url)))
}

/** A TrueType file with only these glyphs of a face, under the same ids. */
export async function subsetOf(face: Face, glyphIds: Iterable<number>): Promise<Uint8Array> {
  // An instance for each font leaves nothing to free.
  const instance = await WebAssembly.instantiate(await (compiling ??= compile()))
  const hb = instance.exports as Subsetter
  const file = fontFileOf(face.name)
  const address = hb.malloc(file.length)
  new Uint8Array(hb.memory.buffer).set(file, address)
  const whole = hb.hb_blob_create(address, file.length, MEMORY_MODE_WRITABLE, 0, 0)

  const wanted = hb.hb_subset_input_create_or_fail()
  hb.hb_subset_input_set_flags(wanted, RETAIN_GIDS | NO_LAYOUT_CLOSURE)
  for (const id of glyphIds) hb.hb_set_add(hb.hb_subset_input_glyph_set(wanted), id)
  const subset = hb.hb_subset_or_fail(hb.hb_face_create(whole, 0), wanted)
  if (!subset) throw new Error(`HarfBuzz could not subset ${face.name.join(' ')}`)

  const blob = hb.hb_face_reference_blob(subset)
  const start = hb.hb_blob_get_data(blob, 0)
  return new Uint8Array(hb.memory.buffer.slice(start, start + hb.hb_blob_get_length(blob)))
}
