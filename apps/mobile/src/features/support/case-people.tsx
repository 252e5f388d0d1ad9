import type { SupportCase } from '@printmarket/contract'
import { formatPhone, formatRupees } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CallButton } from '@/ui/call-button'
import { Rows } from '@/ui/card'
import { Row } from '@/ui/row'
import { Text } from '@/ui/text'
import { DueDate } from '../orders/due-date'
import { StatusBadge } from '../orders/status-badge'

type Person = { name: string; phone: string | null; role?: 'customer' | 'shop' }

function PersonRow({ name, phone, role }: Person): ReactNode {
  const { t } = useTranslation()
  return (
    <Row
      title={name || t('support.case.gone')}
      detail={[role && t(`support.case.${role}`), phone && formatPhone(phone)]
        .filter(Boolean)
        .join(' · ')}
      trailing={phone ? <CallButton name={name} phone={phone} /> : null}
    />
  )
}

/** Where the order stands, and how to reach both of its sides: an agent cannot write in their chat. */
export function CasePeople({
  supportCase: { opener, order },
}: {
  supportCase: SupportCase
}): ReactNode {
  const { t } = useTranslation()
  const people: Person[] = order
    ? [
        { name: order.customerName, phone: order.customerPhone, role: 'customer' },
        { name: order.shopName, phone: order.shopPhone, role: 'shop' },
      ]
    : [{ name: opener.name, phone: opener.phone }]
  return (
    <Rows>
      {order && (
        <Row
          title={t('orders.numbered', { number: order.number })}
          trailing={<StatusBadge order={order} as="support" />}
        >
          <DueDate order={order} as="seller" />
        </Row>
      )}
      {people.map((person) => (
        <PersonRow key={person.role ?? 'opener'} {...person} />
      ))}
      <Row
        title={t('support.case.wallet', { name: opener.name })}
        trailing={<Text strong>{formatRupees(opener.walletBalance)}</Text>}
      />
    </Rows>
  )
}
