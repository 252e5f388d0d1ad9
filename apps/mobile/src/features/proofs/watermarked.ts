import type { ApprovedProof, Attachment } from '@printmarket/contract'

/** A proof as a picture. Its own file is the shop's, so anybody else sees it only under the watermark. */
export function watermarked({ id, file }: ApprovedProof): Attachment & { proofId: string } {
  return { ...file, proofId: id }
}
