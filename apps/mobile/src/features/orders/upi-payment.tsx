import type { Order } from '@printmarket/contract'
import { upiLink } from '@printmarket/domain'
import CopyIcon from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { Divider } from '@/ui/card'
import { copy } from '@/ui/copy'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { openLink } from '@/ui/open-link'
import { QrCode } from '@/ui/qr-code'
import { Text } from '@/ui/text'

/** Pays the shop directly. Nothing tells us that it happened, so the shop still confirms it. */
export function UpiPayment({
  order: { shopUpiId: upiId, shopName: name, total, number },
}: {
  order: Order
}): ReactNode {
  const { t } = useTranslation()
  if (!upiId) return null
  const link = upiLink({ upiId, name }, total, number)
  return (
    <>
      <Divider />
      <Column align="center" gap="xs">
        <QrCode text={link} size={180} label={t('orders.upi.code')} />
        <Inline gap="none">
          <Text size="label" strong selectable>
            {t('orders.upi.to', { total, upiId })}
          </Text>
          <IconButton
            icon={CopyIcon}
            color="muted"
            label={t('orders.upi.copy')}
            onPress={() => copy(upiId)}
          />
        </Inline>
      </Column>
      <Button
        small
        kind="secondary"
        label={t('orders.upi.open')}
        onPress={() => openLink(link, t('orders.upi.noApp'))}
      />
      <Text size="caption" color="muted" center>
        {t('orders.upi.thenWait')}
      </Text>
    </>
  )
}
