import type { ArtworkCard, DesignPicture } from '@printmarket/contract'
import type { Adjustments, Finding, PrintTarget } from '@printmarket/domain'
import type { Design } from '@printmarket/print'
import type { Generated } from 'kysely'

export type ArtworkTables = {
  files: { id: string; ownerId: string; mediaType: string; bytes: number }
  artworks: ArtworkCard & {
    userId: string
    fileId: string | null
    thumbnailId: string
    previewId: string
    inLibrary: boolean
    backThumbnailId: string | null
    backPreviewId: string | null
    fitting: {
      target: PrintTarget
      asked: Partial<Adjustments>
      adjustments: Adjustments
      findings: Finding[]
    } | null
    /** All that a design is drawn from. */
    recipe: { design: Design; picture: DesignPicture | null; leftOut: string[] } | null
    productId: string | null
    needsName: Generated<boolean>
    prompt: Generated<string>
    parentId: string | null
    createdAt: Date
  }
}
