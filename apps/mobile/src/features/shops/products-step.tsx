import { type ProductCard, routes } from '@printmarket/contract'
import { fromPrice } from '@printmarket/domain'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { ErrorNotice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { ProductShelves, ProductTile } from '../listings/product-tiles'
import { useListStarters } from '../listings/use-list-starters'

type TileProps = { product: ProductCard; checked: boolean; onPress: () => void }

/** Nobody should go on sale at a price that they have not seen. */
function StarterTile(tile: TileProps): ReactNode {
  const { t } = useTranslation()
  const starter = useApi(routes.getProduct, { id: tile.product.id }).data?.starter
  return <ProductTile {...tile} note={starter && t('shops.onboarding.from', fromPrice(starter))} />
}

export function ProductsStep(): ReactNode {
  const { t } = useTranslation()
  const [ticked, setTicked] = useState<string[]>([])
  const list = useListStarters()
  const finish = (): void => router.dismissTo('/seller')
  function goLive(): void {
    toast.done(t('shops.onboarding.live'))
    finish()
  }
  const count = ticked.length
  return (
    <Screen
      title={t('shops.onboarding.products')}
      subtitle={t('shops.onboarding.step', { step: 2 })}
      actions={<Button small kind="quiet" label={t('shops.onboarding.skip')} onPress={finish} />}
      bar={
        <>
          <ErrorNotice error={list.error} />
          <Button
            label={count ? t('shops.onboarding.listCount', { count }) : t('shops.onboarding.list')}
            disabledBecause={count === 0 && t('shops.onboarding.tickOne')}
            needsNetwork
            busy={list.isPending}
            onPress={() => list.mutate(ticked, { onSuccess: goLive })}
          />
        </>
      }
    >
      <Text color="muted">{t('shops.onboarding.productsHint')}</Text>
      <ProductShelves
        tile={(product) => (
          <StarterTile
            product={product}
            checked={ticked.includes(product.id)}
            onPress={() =>
              setTicked((ids) =>
                ids.includes(product.id)
                  ? ids.filter((id) => id !== product.id)
                  : [...ids, product.id],
              )
            }
          />
        )}
      />
    </Screen>
  )
}
