import type { ReactNode } from 'react'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'

/** An amount, with the button that acts on it. */
export function PriceBar({
  label,
  amount,
  note,
  children,
}: {
  label: string
  amount: string
  note?: string
  children: ReactNode
}): ReactNode {
  return (
    <Inline gap="lg">
      <Column gap="none" grow role="status" aria-label={label}>
        <Text size="title">{amount}</Text>
        {note ? (
          <Text size="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </Column>
      {children}
    </Inline>
  )
}
