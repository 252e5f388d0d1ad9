import { formatCount, formatRupees, fromPrice } from '@printmarket/domain'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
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
import type { ListingControl } from './listing-form'
import { pickedIn, type Picks, type PreviewList, priceRows, readPriceList } from './price-preview'

type Props = { control: ListingControl }

function usePriceList(control: ListingControl): PreviewList | null {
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
export function PriceTable({ control }: Props): ReactNode {
  const { t } = useTranslation()
  const list = usePriceList(control)
  const [picks, setPicks] = useState<Picks>({})
  const title = t('listings.preview.title')
  if (!list)
    return (
      <Section title={title}>
        <Notice text={t('listings.preview.none')} />
      </Section>
    )
  return (
    <Section title={title} hint={t('listings.preview.hint')}>
      <Card flush>
        <View role="table" aria-label={title}>
          <TableRow
            head
            cells={(['qty', 'each', 'total'] as const).map((name) => t(`listings.preview.${name}`))}
          />
          {priceRows(list, picks).map(({ qty, each, total }) => (
            <TableRow
              key={qty}
              cells={[formatCount(qty), formatRupees(each), formatRupees(total)]}
            />
          ))}
        </View>
      </Card>
      {list.optionGroups.map((group, index) => (
        <Column key={index} gap="xs">
          <Text size="caption" color="muted" strong aria-hidden>
            {group.name}
          </Text>
          <ChoiceChips
            label={group.name}
            choices={[...new Set(group.choices.map(({ label }) => label))].map((label) => ({
              value: label,
              label,
            }))}
            value={pickedIn(group, picks)?.label}
            onChange={(label) => setPicks({ ...picks, [group.name]: label })}
          />
        </Column>
      ))}
    </Section>
  )
}

/** The price that customers will see first, beside the button that saves it. */
export function FromPriceBar({ control, children }: Props & { children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const list = usePriceList(control)
  const least = list && fromPrice(list)
  return (
    <PriceBar
      label={t('listings.preview.lowest')}
      amount={least ? t('listings.preview.from', least) : t('listings.preview.noPrice')}
      note={least ? t('listings.preview.fromQty', least) : undefined}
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
