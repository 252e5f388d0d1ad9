import { type ProductCard, routes, term } from '@printmarket/contract'
import { creditCosts, type SizeMm } from '@printmarket/domain'
import { useIsFocused } from 'expo-router'
import LayersIcon from 'lucide-react-native/icons/layers'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { ErrorNotice } from '@/ui/notice'
import { Row } from '@/ui/row'
import { ProductSheet } from './product-sheet'
import { SizeChips } from './size-chips'
import { UNREADABLE_SIZE } from './typed-size-fields'
import { usePaidWork } from './use-design-job'

type Props = { id: string; onMatched: (id: string) => void }

function MatchSheet({ id, onMatched, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const [target, setTarget] = useState<{ product: ProductCard; size?: SizeMm }>()
  const work = usePaidWork(routes.matchDesign, {
    made(artwork) {
      onClose()
      onMatched(artwork.id)
    },
  })
  // The paywall can lead to the payment screen, over which this sheet must not stay.
  if (!useIsFocused()) return null
  return (
    <ProductSheet
      title={t('designs.match.title')}
      chosenId={target?.product.id}
      onChoose={(product) => setTarget({ product })}
      onClose={onClose}
      bar={
        target && (
          <>
            <SizeChips
              key={target.product.id}
              product={target.product}
              size={target.size}
              onChange={(size) => setTarget({ ...target, size })}
            />
            <ErrorNotice error={work.refusal ?? work.failure} />
            <Button
              label={t('designs.match.button', { name: term(target.product.name) })}
              needsNetwork
              disabledBecause={target.size === UNREADABLE_SIZE && t('designs.product.checkSize')}
              busy={work.busy}
              onPress={() =>
                work.start({ id, body: { productId: target.product.id, size: target.size } })
              }
            />
            {work.paywall}
          </>
        )
      }
    />
  )
}

export function MatchRow(props: Props): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Row
        icon={LayersIcon}
        title={t('designs.match.title')}
        detail={t('designs.match.detail', { count: creditCosts.refine })}
        onPress={() => setOpen(true)}
      />
      {open && <MatchSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}
