import type { ApprovedProof } from '@printmarket/contract'
import { type PrintFormat, printsAlike, type PrintTarget } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card, Section } from '@/ui/card'
import { Toggle } from '@/ui/choice-list'
import { Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { useSettled } from '@/ui/search-field'
import { Text } from '@/ui/text'
import { ArtworkField } from '../artworks/artwork-field'
import { ArtworkThumb } from '../artworks/artwork-thumb'
import type { ChosenArtwork } from '../artworks/chosen-artwork'
import { useArtworkStanding } from '../artworks/use-file-check'
import { watermarked } from '../proofs/watermarked'
import type { FieldProps } from './job-fields'
import { takesBackFile } from './job-form'
import type { Start } from './job-start'

type JobFiles = {
  front: ChosenArtwork | null
  back: ChosenArtwork | null
  takesBack: boolean
  format: PrintFormat
  /** The proof of an earlier order, if this shop can print it again on this piece. */
  proof: ApprovedProof | null
  keepProof: boolean
  /** Why the files cannot be ordered yet. */
  holdUp: 'checking' | 'needs_tick' | undefined
}

function backOf(format: PrintFormat): PrintTarget {
  return { ...format, sides: 1, side: 'back' }
}

export function useJobFiles(
  { listing, price: { piece }, form }: FieldProps,
  earlier: Start['earlier'],
): JobFiles {
  const [artwork, backArtwork, wantsProof] = useWatch({
    control: form.control,
    name: ['artwork', 'backArtwork', 'keepProof'],
  })
  const suits =
    earlier?.sellerId === listing.sellerId &&
    earlier.item.piece &&
    printsAlike(earlier.item.piece, piece)
  const proof = suits ? earlier.item.proof : null
  const keepProof = wantsProof && proof !== null
  const front = keepProof ? null : artwork
  const takesBack = takesBackFile(piece, front)
  const back = takesBack ? backArtwork : null

  // A size is typed a digit at a time, and each digit would have the file checked again.
  const size = {
    widthMm: useSettled(piece.size.widthMm),
    heightMm: useSettled(piece.size.heightMm),
  }
  const format: PrintFormat = {
    productId: listing.productId,
    categoryId: listing.product.categoryId,
    size,
    sides: back ? 1 : piece.sides,
  }
  const standings = [useArtworkStanding(front, format), useArtworkStanding(back, backOf(format))]
  const isSettling = front !== null && !printsAlike({ ...piece, size }, piece)
  const holdUp = isSettling
    ? 'checking'
    : (['checking', 'needs_tick'] as const).find((one) => standings.includes(one))
  return { front, back, takesBack, format, proof, keepProof, holdUp }
}

export function ArtworkFields({
  form,
  price,
  files,
  hadProof,
}: FieldProps & { files: JobFiles; hadProof: boolean }): ReactNode {
  const { t } = useTranslation()
  const { front, back, takesBack, format, proof, keepProof } = files
  const set =
    (name: 'artwork' | 'backArtwork') =>
    (file: ChosenArtwork | null): void =>
      form.setValue(name, file, { shouldDirty: true })
  const hint = t(
    price.piece.sides === 2 ? 'cart.customise.twoSidedHint' : 'cart.customise.artworkHint',
  )
  return (
    <Section
      title={t('cart.customise.artwork')}
      hint={keepProof || (front && !takesBack) ? undefined : hint}
    >
      {proof && (
        <Card>
          <Inline gap="md">
            <ArtworkThumb artwork={watermarked(proof)} size={72} />
            <Text grow aria-hidden>
              {t('cart.again.keepProof')}
            </Text>
            <Toggle
              label={t('cart.again.keepProof')}
              checked={keepProof}
              onChange={(keep) => form.setValue('keepProof', keep)}
            />
          </Inline>
        </Card>
      )}
      {hadProof && !proof && (
        <Notice tone="amber" text={t('problems.proof_does_not_suit', { ns: 'contract' })} />
      )}
      {!keepProof && (
        <ArtworkField
          format={format}
          label={t(takesBack ? 'cart.customise.front' : 'cart.customise.file')}
          value={front}
          onChange={set('artwork')}
        />
      )}
      {takesBack && (
        <ArtworkField
          format={backOf(format)}
          label={t('cart.customise.back')}
          value={back}
          onChange={set('backArtwork')}
        />
      )}
    </Section>
  )
}
