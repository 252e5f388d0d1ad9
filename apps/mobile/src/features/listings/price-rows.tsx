import XIcon from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { FieldNote } from '@/ui/text-field'
import { useIsWide } from '@/ui/theme'
import { MIN_TARGET, space } from '@/ui/tokens'

type Props = {
  /** What is priced, and its price unless that is on the rate card. */
  cells: [ReactNode, ReactNode]
  /** The price's. It runs under the whole line, since its own field is narrow. */
  error?: string
  remove?: { label: string; onPress: () => void }
}

/** One line of a price list being typed. */
export function PriceRow({ cells: [subject, price], error, remove }: Props): ReactNode {
  const wide = useIsWide()
  return (
    <Column gap="xs">
      <Inline align="flex-start" gap="none" style={styles.row}>
        <Inline grow align="flex-start">
          <Column grow>{subject}</Column>
          {price ? <View style={wide ? styles.widePrice : styles.price}>{price}</View> : null}
        </Inline>
        <View style={styles.end}>
          {remove && <IconButton icon={XIcon} color="muted" {...remove} />}
        </View>
      </Inline>
      <FieldNote error={error} />
    </Column>
  )
}

/** Each field below is spoken with its own label, so these are for the eye alone. */
export function PriceHeadings({ names: [subject, price] }: { names: [string, string] }): ReactNode {
  const heading = (name: string): ReactNode => (
    <Text size="caption" color="muted" strong aria-hidden>
      {name}
    </Text>
  )
  return <PriceRow cells={[heading(subject), heading(price)]} />
}

const styles = StyleSheet.create({
  // The button's own blank margin stands in for the card's.
  row: { marginRight: -space.md },
  price: { width: 104 },
  widePrice: { width: 160 },
  end: { width: MIN_TARGET, paddingTop: 2 },
})
