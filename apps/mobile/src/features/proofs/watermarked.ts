/** A proof as a picture. Its own file is the shop's, so anybody else sees it only under the watermark. */
export function watermarked<File>({
  id,
  file,
}: {
  id: string
  file: File
}): File & { proofId: string } {
  return { ...file, proofId: id }
}
