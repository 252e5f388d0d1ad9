import { term } from '@printmarket/contract'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { get, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Card } from '@/ui/card'
import { IconButton } from '@/ui/icon-button'
import { Column } from '@/ui/layout'
import { Text } from '@/ui/text'
import { FieldNote } from '@/ui/text-field'
import { makeStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { type CellProps, RateCell } from './rate-cell'
import { rateRows } from './rate-rows'
import { cellKey, type ListingControl, type ListingForm } from './typed-listing'

const CELL_WIDTH = 76
const TITLE_WIDTH = 140

/** `beside` puts a row's title on its left, as in a table. Otherwise it goes above cells that wrap. */
type Fit = { beside: boolean; columns: number }

function fitOf(width: number, count: number): Fit {
  const lines = Math.ceil(count / Math.max(1, Math.floor(width / CELL_WIDTH)))
  return {
    beside: width >= TITLE_WIDTH + count * CELL_WIDTH,
    columns: Math.max(3, Math.ceil(count / lines)),
  }
}

type RowProps = {
  control: ListingControl
  title: string
  cells: (CellProps & { key: string; under?: ReactNode })[]
  fit: Fit
  head?: boolean
}

function GridRow({ control, title, cells, fit, head }: RowProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { errors } = useFormState({ control, name: cells.map((cell) => cell.name) })
  const wrong = cells.find((cell) => get(errors, cell.name))
  return (
    <Column gap="xs" style={[styles.row, head ? styles.head : styles.ruled]}>
      <View style={fit.beside && styles.beside}>
        <Text
          size="label"
          strong
          aria-hidden
          style={[styles.title, fit.beside && styles.titleBeside]}
        >
          {title}
        </Text>
        <View style={[styles.cells, fit.beside && styles.cellsBeside]}>
          {cells.map(({ key, under, ...cell }) => (
            <View key={key} style={[styles.place, { width: `${100 / fit.columns}%` }]}>
              <RateCell control={control} head={head} {...cell} />
              <Column align="center">{under}</Column>
            </View>
          ))}
        </View>
      </View>
      <FieldNote
        error={
          wrong &&
          t('listings.card.mistake', {
            cell: wrong.label,
            message: get(errors, `${wrong.name}.message`),
          })
        }
      />
    </Column>
  )
}

type Props = { form: ListingForm; onRemoveQuantity: (at: number) => void }

/** Quantities across the top, and a row of totals for each combination of the card's choices. */
export function RateGrid({ form: { control, getValues }, onRemoveQuantity }: Props): ReactNode {
  const { t } = useTranslation()
  const window = useWindowDimensions()
  const [width, setWidth] = useState(window.width - 2 * space.lg)
  const [optionGroups, quantities] = useWatch({ control, name: ['optionGroups', 'quantities'] })
  const fit = fitOf((width - 2 * space.sm) / window.fontScale, quantities.length)
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Card flush>
        <GridRow
          head
          control={control}
          fit={fit}
          title={t('listings.card.quantity')}
          cells={quantities.map(({ key, qty }, at) => ({
            key,
            name: `quantities.${at}.qty`,
            label: t('listings.card.quantityOf', { number: at + 1 }),
            under: quantities.length > 1 && (
              <IconButton
                icon={XIcon}
                color="muted"
                label={t('listings.card.removeQuantity', { qty })}
                onPress={() => onRemoveQuantity(at)}
              />
            ),
          }))}
        />
        {rateRows({ optionGroups, quantities, totals: getValues('totals') }).map((row) => {
          const title =
            row.map(({ label }) => term(label.trim()) || '…').join(' · ') ||
            t('listings.card.total')
          return (
            <GridRow
              key={row.map(({ key }) => key).join()}
              control={control}
              fit={fit}
              title={title}
              cells={quantities.map((quantity) => ({
                key: quantity.key,
                name: `totals.${cellKey(row, quantity)}`,
                label: t('listings.card.totalOf', { row: title, qty: quantity.qty }),
                caption: fit.beside ? undefined : t('listings.card.caption', quantity),
              }))}
            />
          )
        })}
      </Card>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  row: { padding: space.sm },
  head: { paddingBottom: 0, backgroundColor: colors.sunken },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  beside: { flexDirection: 'row' },
  title: { paddingHorizontal: space.xs, paddingBottom: 2 },
  titleBeside: { width: TITLE_WIDTH, flexShrink: 0, paddingLeft: space.sm, paddingTop: 15 },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cellsBeside: { flex: 1 },
  place: { padding: 2 },
}))
