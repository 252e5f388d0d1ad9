import { type Refusal, refusal } from '@printmarket/contract'
import { uploadLimits } from '@printmarket/domain'
import type { UploadProblem } from '@printmarket/print'

function refusalOfFile(problem: UploadProblem): Refusal {
  if (problem === 'too_many_pages')
    return refusal('file_too_many_pages', { limit: uploadLimits.pages })
  if (problem === 'too_many_pixels')
    return refusal('file_too_many_pixels', { limitMegapixels: uploadLimits.megapixels })
  return refusal(`file_${problem}`)
}

export function orRefuseFile<T extends object>(result: T | UploadProblem): T {
  if (typeof result === 'string') throw refusalOfFile(result)
  return result
}
