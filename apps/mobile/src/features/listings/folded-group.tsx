import { term } from '@printmarket/contract'
import { formatRupees, parseRupees } from '@printmarket/domain'
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { Card } from '@/ui/card'
import { Icon } from '@/ui/icon'
import { Row } from '@/ui/row'
import type { TypedChoice } from './typed-listing'

type Props = { name: string; choices: TypedChoice[]; hasExtras: boolean; onOpen: () => void }

function withExtra({ label, priceDelta }: TypedChoice): string {
  const extra = parseRupees(priceDelta)
  return extra
    ? `${term(label)}\u00a0${extra > 0 ? '+' : ''}${formatRupees(extra, { short: true })}`
    : term(label)
}

/** An option that is not being edited: its choices and their extras, in a line. */
export function FoldedGroup({ name, choices, hasExtras, onOpen }: Props): ReactNode {
  return (
    <Card flush>
      <Row
        title={term(name)}
        detail={choices
          .map((choice) => (hasExtras ? withExtra(choice) : term(choice.label)))
          .join(' · ')}
        trailing={<Icon icon={ChevronDownIcon} color="muted" />}
        onPress={onOpen}
      />
    </Card>
  )
}
