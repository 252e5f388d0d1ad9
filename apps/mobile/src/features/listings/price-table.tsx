import { sayProblem, term } from '@printmarket/contract'
import {
  firstJob,
  formatCount,
  formatRupees,
  fromPrice,
  nearestOffered,
  offeredChoices,
  offeredQuantities,
  type Options,
  type Piece,
  priceJob,
  type PriceList,
  sizeAsTyped,
} from '@printmarket/domain'
import { type ReactNode, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Section } from '@/ui/card'
import { ChoiceChips } from '@/ui/chip'
import { Column, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { PriceBar } from '../cart/price-bar'
import { readPriceList } from './price-preview'
import { SizeFields } from './size-fields'
import { sizeOrBlank } from './size-text'
import { type ListingControl, sizeText } from './typed-listing'

type Props = { control: ListingControl; usual: Piece }

function usePriceList(control: ListingControl): PriceList | null {
  return useWatch({ control, compute: readPriceList })
}

function TableRow({ cells, head }: { cells: string[]; head?: boolean }): ReactNode {
  const styles = useStyles()
  return (
    <Inline role="row" style={[styles.row, head ? styles.head : styles.ruled]}>
      {cells.map((cell, column) => (
        <Text
          key={column}
          grow
          role={head ? 'columnheader' : 'cell'}
          size={head ? 'caption' : 'body'}
          color={head || column === 1 ? 'muted' : 'ink'}
          strong={head || column === 2}
          style={column > 0 && styles.figure}
        >
          {cell}
        </Text>
      ))}
    </Inline>
  )
}

/** What customers will pay, kept up to date as the list is typed. */
export function PriceTable({ control, usual }: Props): ReactNode {
  const { t } = useTranslation()
  const list = usePriceList(control)
  const [picks, setPicks] = useState<Options>({})
  const trial = useForm({ defaultValues: { size: sizeText(sizeAsTyped(usual.size)) } })
  const tried = sizeOrBlank.safeParse(useWatch({ control: trial.control, name: 'size' })).data
  const title = t('listings.preview.title')
  if (!list)
    return (
      <Section title={title}>
        <Notice text={t('listings.preview.none')} />
      </Section>
    )

  const byArea = list.pricedBy === 'sqft'
  const first = firstJob(list, usual)
  const picked = nearestOffered(list, usual, { ...first, options: { ...first.options, ...picks } })
  const job = { ...picked, size: byArea ? tried : null }
  const priced = priceJob(list, usual, job)
  const refused = 'problem' in priced && sayProblem(priced.problem.name, priced.problem.facts)
  const problem = byArea && !tried ? sayProblem('size_missing') : refused
  const pick = (groupId: string, choiceId: string): void => {
    const options = { ...job.options, [groupId]: choiceId }
    setPicks(nearestOffered(list, usual, { ...job, options }, groupId).options)
  }

  return (
    <Section title={title} hint={t('listings.preview.hint')}>
      {byArea && (
        <SizeFields control={trial.control} name="size" label={t('listings.preview.size')} />
      )}
      {problem ? (
        <Notice text={problem} />
      ) : (
        <Card flush>
          <View role="table" aria-label={title}>
            <TableRow
              head
              cells={(['qty', 'each', 'total'] as const).map((name) =>
                t(`listings.preview.${name}`),
              )}
            />
            {offeredQuantities(list, usual, job).map(({ qty, total }) => (
              <TableRow
                key={qty}
                cells={[
                  formatCount(qty),
                  formatRupees(Math.round(total / qty)),
                  formatRupees(total),
                ]}
              />
            ))}
          </View>
        </Card>
      )}
      {list.optionGroups.map((group) => (
        <Column key={group.id} gap="xs">
          <Text size="caption" color="muted" strong aria-hidden>
            {term(group.name)}
          </Text>
          <ChoiceChips
            label={term(group.name)}
            choices={offeredChoices(list, group).map(({ id, label }) => ({
              value: id,
              label: term(label),
            }))}
            value={job.options[group.id]}
            onChange={(choiceId) => pick(group.id, choiceId)}
          />
        </Column>
      ))}
    </Section>
  )
}

/** The price that customers will see first, beside the button that saves it. */
export function FromPriceBar({
  control,
  usual,
  children,
}: Props & { children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const list = usePriceList(control)
  const least = list && fromPrice(list, usual)
  return (
    <PriceBar
      label={t('listings.preview.lowest')}
      amount={least ? t('listings.preview.from', least) : t('listings.preview.noPrice')}
      note={least && least.qty > 1 ? t('listings.preview.fromQty', least) : undefined}
    >
      {children}
    </PriceBar>
  )
}

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  head: { backgroundColor: colors.sunken },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  figure: { flexGrow: 1.4, textAlign: 'right' },
}))
