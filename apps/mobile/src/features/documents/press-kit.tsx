import {
  documentNames,
  type Order,
  type OrderItem,
  pressJobOf,
  printFilesOf,
  routes,
} from '@printmarket/contract'
import { openProofOf } from '@printmarket/domain'
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list'
import FileDownIcon from 'lucide-react-native/icons/file-down'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { locate } from '@/data/api'
import { Divider } from '@/ui/card'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { DocumentButton } from './document-button'
import { PressSheet } from './press-sheet'

type Props = { order: Order; item: OrderItem }

function holdOf({ order, item }: Props): 'sent' | 'changes' | 'sample' | 'noFile' | null {
  const open = openProofOf(order.proofs, item.id)
  if (open) return open.status === 'sent' ? 'sent' : 'changes'
  if (printFilesOf(item).length > 0) return null
  return item.artwork?.sample || item.backArtwork?.sample ? 'sample' : 'noFile'
}

/**
 * What a shop takes to the press for one item, or why there is nothing to take yet. The children
 * send a proof, which comes first when it is the only way to a file.
 */
export function PressKit({ order, item, children }: Props & { children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  if (order.status === 'cancelled' || order.status === 'rejected') return null
  const [hold, job] = [holdOf({ order, item }), pressJobOf(item)]
  const [id, itemId] = [order.id, item.id]
  const sides = !job && printFilesOf(item).length > 1 ? (['front', 'back'] as const) : [undefined]
  const source = item.proof
    ? t('documents.kit.fromProof', { version: item.proof.version })
    : t(job ? 'documents.kit.fromArtwork' : 'documents.kit.quoted')
  const isPastProofs = order.status !== 'placed' && order.status !== 'accepted'
  const reason = hold && (isPastProofs ? 'noProof' : hold)
  return (
    <Column>
      <Divider />
      <Column gap="none">
        <Text size="label" strong>
          {t(hold === 'noFile' ? 'orders.job.noArtwork' : 'documents.kit.title')}
        </Text>
        <Text size="label" color="muted">
          {reason ? t(`documents.kit.held.${reason}`) : source}
        </Text>
      </Column>
      {hold && children}
      {!hold && job && <PressSheet order={order} item={item} job={job} />}
      <Inline align="flex-start">
        {!hold &&
          sides.map((side) => (
            <DocumentButton
              key={side ?? 'both'}
              small
              grow
              icon={FileDownIcon}
              label={t(`documents.kit.files.${side ?? 'both'}`)}
              file={() => ({
                ...locate(routes.getPrintFile, { id, query: { itemId, side } }),
                name: documentNames.printFile(order, item, side),
              })}
            />
          ))}
        <DocumentButton
          small
          grow
          icon={ClipboardListIcon}
          label={t('documents.kit.ticket')}
          file={() => ({
            ...locate(routes.getTicket, { id, query: { itemId } }),
            name: documentNames.ticket(order, item),
          })}
        />
      </Inline>
      {!hold && children}
    </Column>
  )
}
