import {
  type ArtworkCard,
  artworkCard,
  type Attachment,
  type FileCheck,
  type FileUse,
} from '@printmarket/contract'

/** A file in a form, and what its owner has said of it. */
export type ChosenArtwork = {
  artwork: ArtworkCard
  use: FileUse
  /** The serious findings that were on screen at the tick. Any others need a new one. */
  tickedFor?: string
}

function seriousIn({ findings }: FileCheck): string {
  const serious = findings.filter(({ severity }) => severity === 'serious')
  // The database keeps facts in an order of its own.
  return JSON.stringify(
    serious.map(({ code, facts }) => [code, Object.values(facts).map(String).sort()]),
  )
}

export function withTick(
  chosen: ChosenArtwork,
  check: FileCheck,
  accepted: boolean,
): ChosenArtwork {
  return { ...chosen, use: { ...chosen.use, accepted }, tickedFor: seriousIn(check) }
}

export function isTicked({ use, tickedFor }: ChosenArtwork, check: FileCheck): boolean {
  return use.accepted === true && tickedFor === seriousIn(check)
}

/** The file of a cart line or an order, to be edited or ordered again. */
export function chosenFrom(attachment: Attachment): ChosenArtwork {
  const { sample, accepted, check } = attachment
  const chosen = {
    artwork: artworkCard.parse(attachment),
    use: { sample, adjustments: check?.adjustments },
  }
  return check ? withTick(chosen, check, accepted) : chosen
}
