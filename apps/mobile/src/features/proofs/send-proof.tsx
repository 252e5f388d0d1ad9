import { type Order, type OrderItem, printFilesOf, routes } from '@printmarket/contract'
import { limits, openProofOf } from '@printmarket/domain'
import StampIcon from 'lucide-react-native/icons/stamp'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { Text } from '@/ui/text'
import { TextField } from '@/ui/text-field'
import { toast } from '@/ui/toast'
import { ArtworkField } from '../artworks/artwork-field'
import type { ChosenArtwork } from '../artworks/chosen-artwork'
import { useOrderAction } from '../orders/use-order-action'

type Props = { order: Order; item: OrderItem }

export function SendProof({
  order,
  item,
  kind = 'secondary',
}: Props & { kind?: 'tinted' | 'secondary' | 'quiet' }): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const [file, setFile] = useState<ChosenArtwork | null>(null)
  const [note, setNote] = useState('')
  const { productId, categoryId, piece } = item
  const format =
    productId && categoryId && piece
      ? { productId, categoryId, size: piece.size, sides: piece.sides }
      : null
  const send = useOrderAction(routes.sendProof, () => {
    setOpen(false)
    setFile(null)
    setNote('')
    toast.done(t('proofs.send.done'))
  })
  const title = t(
    order.proofs.some((proof) => proof.itemId === item.id)
      ? 'proofs.send.again'
      : 'proofs.send.first',
  )
  const bar = (
    <>
      <ErrorNotice error={send.error} />
      <Button
        label={t('proofs.send.confirm')}
        needsNetwork
        busy={send.busy}
        disabledBecause={!file && t('proofs.send.chooseFile')}
        onPress={() =>
          file &&
          send.run({
            id: order.id,
            body: {
              itemId: item.id,
              artworkId: file.artwork.id,
              adjustments: file.use.adjustments,
              note,
            },
          })
        }
      />
    </>
  )
  return (
    <>
      <Button small kind={kind} icon={StampIcon} label={title} onPress={() => setOpen(true)} />
      <Sheet open={open} title={title} onClose={() => setOpen(false)} bar={bar}>
        <Text size="label" color="muted">
          {t('proofs.send.hint')}
        </Text>
        <ArtworkField
          forProof
          label={t('proofs.send.file')}
          format={format}
          value={file}
          onChange={setFile}
        />
        <TextField
          multiline
          label={t('proofs.send.note')}
          maxLength={limits.notesLength}
          value={note}
          onChangeText={setNote}
        />
      </Sheet>
    </>
  )
}

/** On an item's card. While a proof is open, the way to send another is beside that proof. */
export function SendProofButton({ order, item }: Props): ReactNode {
  const { t } = useTranslation()
  const isNeeded = printFilesOf(item).length === 0
  if (order.status === 'placed' && isNeeded)
    return <Text size="label">{t('proofs.send.afterAccepting')}</Text>
  return (
    order.status === 'accepted' &&
    !openProofOf(order.proofs, item.id) && (
      <SendProof order={order} item={item} kind={isNeeded ? 'tinted' : 'quiet'} />
    )
  )
}
