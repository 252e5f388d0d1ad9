import {
  documentNames,
  type Order,
  type OrderItem,
  printFilesOf,
  routes,
} from '@printmarket/contract'
import { planPress, type PressJob, type SheetName, sheetNames } from '@printmarket/domain'
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left'
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { locate } from '@/data/api'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { ChoiceChips } from '@/ui/chip'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { DocumentButton } from './document-button'
import { SheetDiagram } from './sheet-diagram'

/** The shop's sheet size. Choosing another saves it, for this order and the next. */
function useSheet(): [SheetName, (sheet: SheetName) => void] {
  const saved = useApi(routes.getOwnShop).data?.sheetSize
  const update = useAction(routes.updateShop, {
    refreshes: [routes.getOwnShop],
    onError: (error) => toast.error(error.message),
  })
  const asked = update.isPending ? update.variables.body.sheetSize : undefined
  return [asked ?? saved ?? sheetNames[0], (sheetSize) => update.mutate({ body: { sheetSize } })]
}

type PartProps = { part: number; parts: number; onChange: (part: number) => void }

function PartStepper({ part, parts, onChange }: PartProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Inline>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('documents.kit.previousPart')}
        disabled={part === 1}
        onPress={() => onChange(part - 1)}
      />
      <Text size="label" strong>
        {t('documents.kit.part', { part, parts })}
      </Text>
      <IconButton
        icon={ChevronRightIcon}
        label={t('documents.kit.nextPart')}
        disabled={part === parts}
        onPress={() => onChange(part + 1)}
      />
    </Inline>
  )
}

export function PressSheet({
  order,
  item,
  job,
}: {
  order: Order
  item: OrderItem
  job: PressJob
}): ReactNode {
  const { t } = useTranslation()
  const [sheet, chooseSheet] = useSheet()
  const [chosenPart, choosePart] = useState(1)
  const plan = planPress(job, sheet)
  const parts = plan.parts.length
  const part = Math.min(chosenPart, parts)
  const { sheets = plan.sheets, serials } = plan.parts[part - 1] ?? {}
  const fitsSomeSheet = sheetNames.some((name) => planPress(job, name).sheet)
  const [front, back] = printFilesOf(item)
  const hasBack = back !== undefined || front?.check?.adjustments.pages.length !== 1
  const advice = [
    !plan.sheet && t('documents.kit.fullSize'),
    serials && t('documents.kit.cutAndStack', serials),
    job.sides === 2 && hasBack && t('documents.kit.bothSides'),
  ].filter(Boolean)
  return (
    <Column>
      {fitsSomeSheet && (
        <ChoiceChips
          label={t('documents.kit.sheetSize')}
          choices={sheetNames.map((name) => ({
            value: name,
            label: t(`documents.kit.sheets.${name}`),
          }))}
          value={sheet}
          onChange={chooseSheet}
        />
      )}
      <Inline gap="md">
        <SheetDiagram plan={plan} />
        <Column gap="none" grow aria-live="polite">
          <Text strong>
            {t(plan.sheet ? 'documents.kit.run' : 'documents.kit.runFullSize', {
              count: sheets,
              up: plan.slots.length,
            })}
          </Text>
          {advice.length > 0 && (
            <Text size="label" color="muted">
              {advice.join(' ')}
            </Text>
          )}
        </Column>
      </Inline>
      {parts > 1 && <PartStepper part={part} parts={parts} onChange={choosePart} />}
      <DocumentButton
        small
        icon={LayoutGridIcon}
        label={t('documents.kit.pressSheet')}
        file={() => ({
          ...locate(routes.getPressSheet, {
            id: order.id,
            query: { itemId: item.id, sheet, part },
          }),
          name: documentNames.pressSheet(order, item, plan, part),
        })}
      />
    </Column>
  )
}
