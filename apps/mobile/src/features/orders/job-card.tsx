import {
  type Attachment,
  type Order,
  type OrderItem,
  pressJobOf,
  printFilesOf,
} from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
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

type FileProps = { item: OrderItem; artwork: Attachment; side: string }

/** Findings matter only on a file that will print. */
function JobFile({ item, artwork, side }: FileProps): ReactNode {
  const { t } = useTranslation()
  const format = artwork.format.toUpperCase()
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
              {t('orders.job.pages', { side, format, count: artwork.pages })}
            </Text>
          </Column>
          <DownloadButton artwork={artwork} />
        </Column>
      </Inline>
      {printFilesOf(item).includes(artwork) && <Findings brief attachment={artwork} />}
    </Column>
  )
}

function frontRole({
  proof,
  artwork,
  backArtwork,
}: OrderItem): 'sample' | 'replaced' | 'front' | 'file' {
  if (artwork?.sample) return 'sample'
  if (proof) return 'replaced'
  return backArtwork ? 'front' : 'file'
}

/** One item as the press needs it: how many, of what, on what, from which files. */
export function JobCard({ order, item }: { order: Order; item: OrderItem }): ReactNode {
  const { t } = useTranslation()
  const { artwork, backArtwork, proof, piece, qty, productName } = item
  const unsaid = (
    piece
      ? [
          t(pressJobOf(item)?.round ? 'orders.job.roundMm' : 'orders.job.sizeMm', piece.size),
          t('orders.job.gsm', { gsm: piece.gsm }),
          t('orders.job.sides', { count: piece.sides }),
          ...(piece.sheets > 1 ? [t('orders.job.sheets', { sheets: piece.sheets })] : []),
        ]
      : []
  ).filter((fact) => !item.choices.some((choice) => choice.label.includes(fact)))
  return (
    <Card>
      <Column gap="none">
        <Inline between align="flex-start">
          <Text strong grow heading={3}>
            {t('orders.line.job', { qty, productName })}
          </Text>
          <Text strong>{formatRupees(item.total)}</Text>
        </Inline>
        {unsaid.length > 0 && <Text size="label">{unsaid.join(' · ')}</Text>}
      </Column>
      <Column gap="sm">
        {factsOf(t, item).map(({ group, label }) => (
          <Fact key={group} name={group} value={label} />
        ))}
      </Column>
      {item.notes ? <Notice title={t('orders.job.notes')} text={item.notes} /> : null}
      <Divider />
      {proof && <JobFile item={item} artwork={proof.file} side={t('orders.job.approvedProof')} />}
      {artwork && (
        <JobFile item={item} artwork={artwork} side={t(`orders.job.${frontRole(item)}`)} />
      )}
      {backArtwork && (
        <JobFile
          item={item}
          artwork={backArtwork}
          side={t(proof ? 'orders.job.replaced' : 'orders.job.back')}
        />
      )}
      {!proof && !artwork && !backArtwork && (
        <Text size="label" color="muted">
          {t('orders.job.noFile')}
        </Text>
      )}
      <SendProofButton order={order} item={item} />
      <PressKit order={order} item={item} />
    </Card>
  )
}
