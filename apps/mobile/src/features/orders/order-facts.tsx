import { type Order, printFilesOf } from '@printmarket/contract'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Divider, Section } from '@/ui/card'
import { Later } from '@/ui/later'
import { Column } from '@/ui/layout'
import { Findings } from '../artworks/findings'
import { ReceiptButton } from '../documents/receipt-button'
import { Bill } from './bill'
import { Delivery } from './delivery'
import { LineSummary } from './line-summary'
import { OrderAgainButton } from './order-again-button'
import { Timeline } from './timeline'
import { UpiPayment } from './upi-payment'

/** Everything about an order, with nothing that changes it. */
export function OrderFacts({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  return (
    <Column gap="xl">
      <Timeline order={order} />
      <Section title={t('orders.items')}>
        <Card>
          {order.items.map((item, place) => (
            <Fragment key={item.id}>
              {place > 0 && <Divider />}
              <LineSummary line={item} />
              {!item.proof &&
                printFilesOf(item).map((file, side) => (
                  <Findings key={side} brief attachment={file} />
                ))}
              <OrderAgainButton order={order} item={item} />
            </Fragment>
          ))}
        </Card>
      </Section>
      <Later>
        <Bill order={order}>
          {order.viewer === 'customer' && (
            <>
              <UpiPayment order={order} />
              <ReceiptButton order={order} />
            </>
          )}
        </Bill>
        <Delivery order={order} />
      </Later>
    </Column>
  )
}
