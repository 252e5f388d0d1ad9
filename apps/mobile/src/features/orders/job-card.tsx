import {
  type Attachment,
  type Order,
  type OrderItem,
  pressJobOf,
  term,
} from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/ui/badge'
import { Card, Divider } from '@/ui/card'
import { Column, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Fact } from '@/ui/row'
import { Text } from '@/ui/text'
import { ArtworkThumb } from '../artworks/artwork-thumb'
import { DownloadButton } from '../artworks/download-button'
import { Findings } from '../artworks/findings'
import { PressKit } from '../documents/press-kit'
import { SendProofButton } from '../proofs/send-proof'
import { factsOf } from './item-facts'

type FileProps = {
  item: OrderItem
  artwork: Attachment
  part: 'approvedProof' | 'file' | 'front' | 'back'
}

/** Findings matter only on a file that will print, and one that won't is marked so. */
function JobFile({ item, artwork, part }: FileProps): ReactNode {
  const { t } = useTranslation()
  const isReplaced = item.proof !== null && part !== 'approvedProof'
  const notToPrint = artwork.sample ? 'sample' : isReplaced && 'replaced'
  const facts = [
    !notToPrint && t(`orders.job.${part}`),
    t(`artworks.formats.${artwork.format}`),
    artwork.pages > 1 && t('artworks.pages', { count: artwork.pages }),
  ]
  return (
    <Column gap="sm">
      <Inline gap="md">
        <ArtworkThumb artwork={artwork} size={96} />
        <Column gap="sm" align="flex-start" grow>
          <Column gap="none" style={{ maxWidth: '100%' }}>
            <Text size="label" strong numberOfLines={2}>
              {artwork.fileName}
            </Text>
            <Text size="caption" color="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          {notToPrint && <Badge tone="amber" label={t(`orders.job.${notToPrint}`)} />}
          <DownloadButton
            artwork={artwork}
            label={isReplaced ? t('orders.job.downloadOld') : undefined}
          />
        </Column>
      </Inline>
      {!notToPrint && <Findings brief attachment={artwork} />}
    </Column>
  )
}

/** One item as the press needs it: how many, of what, on what, from which files. */
export function JobCard({ order, item }: { order: Order; item: OrderItem }): ReactNode {
  const { t } = useTranslation()
  const { artwork, backArtwork, proof, piece, qty, productName } = item
  const facts = factsOf(t, item)
  const unsaid = (
    piece
      ? [
          // A size that the customer typed is shown in their own unit.
          ...(item.size
            ? []
            : [
                t(pressJobOf(item)?.round ? 'orders.job.roundMm' : 'orders.job.sizeMm', piece.size),
              ]),
          t('orders.job.gsm', { gsm: piece.gsm }),
          t('orders.job.sides', { count: piece.sides }),
          ...(piece.sheets > 1 ? [t('orders.job.sheets', { sheets: piece.sheets })] : []),
        ]
      : []
  ).filter((fact) => !item.choices.some((choice) => term(choice.label).includes(fact)))
  return (
    <Card>
      <Column gap="none">
        <Inline between align="flex-start">
          <Text strong grow heading={3}>
            {t('orders.line.job', { qty, productName: term(productName) })}
          </Text>
          <Text strong>{formatRupees(item.total)}</Text>
        </Inline>
        {unsaid.length > 0 && <Text size="label">{unsaid.join(' · ')}</Text>}
      </Column>
      {facts.length > 0 && (
        <Column gap="sm">
          {facts.map(({ group, label }) => (
            <Fact key={group} name={group} value={label} />
          ))}
        </Column>
      )}
      {item.notes ? <Notice title={t('orders.job.notes')} text={item.notes} /> : null}
      {(proof ?? artwork ?? backArtwork) && <Divider />}
      {proof && <JobFile item={item} artwork={proof.file} part="approvedProof" />}
      {artwork && <JobFile item={item} artwork={artwork} part={backArtwork ? 'front' : 'file'} />}
      {backArtwork && <JobFile item={item} artwork={backArtwork} part="back" />}
      <PressKit order={order} item={item}>
        <SendProofButton order={order} item={item} />
      </PressKit>
    </Card>
  )
}
