import { type ShopPage, term } from '@printmarket/contract'
import { directionsLink, formatPhone } from '@printmarket/domain'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import MessageSquareIcon from 'lucide-react-native/icons/message-square'
import NavigationIcon from 'lucide-react-native/icons/navigation'
import PhoneIcon from 'lucide-react-native/icons/phone'
import TagsIcon from 'lucide-react-native/icons/tags'
import TruckIcon from 'lucide-react-native/icons/truck'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { CallButton } from '@/ui/call-button'
import { Card, Section } from '@/ui/card'
import { Icon, type IconType } from '@/ui/icon'
import { Column, Grid, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { openLink } from '@/ui/open-link'
import { Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { useIsWide } from '@/ui/theme'
import { ProductGrid, ProductTile } from '../catalogue/product-card'
import { Rating } from '../catalogue/shop-facts'
import { fromPriceOf } from '../listings/from-price'
import { Hours } from './opening-hours'

/** What somebody sets out to do from a shop's page. */
export type Errand = 'chat' | { listingId: string }

type Props = {
  shop: ShopPage
  onErrand: (errand: Errand) => void
  isOwn?: boolean
  openingChat?: boolean
  distance?: string | null
  /** Goes between the shop's details and its products. */
  children?: ReactNode
}

function Detail({ icon, text }: { icon: IconType; text: string }): ReactNode {
  if (!text) return null
  return (
    <Inline align="flex-start">
      <Icon icon={icon} size={18} color="muted" />
      <Text size="label" grow selectable>
        {text}
      </Text>
    </Inline>
  )
}

function ContactButtons({ shop, onErrand, isOwn, openingChat }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Column gap="sm">
      <Inline>
        {shop.shopPhone !== null && (
          <Column grow>
            <CallButton name={shop.shopName} phone={shop.shopPhone} />
          </Column>
        )}
        <Button
          grow
          small
          kind="secondary"
          icon={NavigationIcon}
          label={t('shops.page.directions')}
          onPress={() => openLink(directionsLink(shop))}
        />
      </Inline>
      {!isOwn && (
        <Button
          icon={MessageSquareIcon}
          label={t('catalogue.shop.ask')}
          needsNetwork
          busy={openingChat}
          onPress={() => onErrand('chat')}
        />
      )}
    </Column>
  )
}

function About(props: Props): ReactNode {
  const { t } = useTranslation()
  const { shop, isOwn, distance } = props
  const columns = useIsWide() && shop.hours.length > 0 ? 2 : 1
  const terms = [
    shop.deliveryMethods.some((method) => method !== 'collect') &&
      t('catalogue.shop.reach', { km: shop.radiusKm }),
    shop.deliveryMethods.includes('collect') && t('shops.form.collect'),
    shop.acceptsOffline && t('catalogue.shop.offline'),
  ]
  return (
    <Grid columns={columns}>
      <Card style={styles.card}>
        <Inline wrap>
          {isOwn && <Badge tone="accent" label={t('catalogue.yourShop')} />}
          <Rating rating={shop.rating} count={shop.ratingCount} />
          {distance ? (
            <Text size="label" color="muted">
              {t('shops.page.away', { distance })}
            </Text>
          ) : null}
        </Inline>
        <Column gap="sm">
          <Detail
            icon={MapPinIcon}
            text={[shop.address, shop.locality, shop.city].filter(Boolean).join(', ')}
          />
          <Detail icon={PhoneIcon} text={formatPhone(shop.shopPhone ?? '')} />
          <Detail icon={TruckIcon} text={terms.filter(Boolean).join(' · ')} />
        </Column>
        <ContactButtons {...props} />
      </Card>
      {shop.hours.length > 0 && (
        <Card style={styles.card}>
          <Text strong heading={2}>
            {t('shops.hours.title')}
          </Text>
          <Hours hours={shop.hours} />
        </Card>
      )}
    </Grid>
  )
}

/** A shop's details and products. It needs no account, so that visitors see the same page as customers. */
export function ShopFront({ children, ...props }: Props): ReactNode {
  const { t } = useTranslation()
  const { shop, onErrand } = props
  return (
    <>
      <About {...props} />
      {children}
      {shop.paused ? (
        <Notice tone="amber" text={t('catalogue.shop.paused')} />
      ) : (
        <Section title={t('catalogue.shop.prints')}>
          {shop.listings.length === 0 && (
            <Empty icon={TagsIcon} title={t('catalogue.shop.nothing')} />
          )}
          <ProductGrid>
            {shop.listings.map((listing) => (
              <ProductTile
                key={listing.id}
                productId={listing.productId}
                onPress={() => onErrand({ listingId: listing.id })}
              >
                <Text strong>{term(listing.productName)}</Text>
                <Text size="label">{fromPriceOf(t, listing)}</Text>
                <Text size="label" color="muted">
                  {t('catalogue.ready', { count: listing.turnaroundDays })}
                </Text>
              </ProductTile>
            ))}
          </ProductGrid>
        </Section>
      )}
    </>
  )
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } })
