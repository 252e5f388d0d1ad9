import { sayProblem } from '@printmarket/contract'
import { type Adjustments, type Finding, parseCount, scalings } from '@printmarket/domain'
import ExpandIcon from 'lucide-react-native/icons/expand'
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, ChoiceChips } from '@/ui/chip'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { TextField } from '@/ui/text-field'

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const
const MOST_PAGE_CHIPS = 5

type PageProps = { label: string; count: number; value: number; onChange: (page: number) => void }

function PageChips({ label, count, ...choice }: PageProps): ReactNode {
  const choices = Array.from({ length: count }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }))
  return (
    <Column gap="xs">
      <Text size="label" strong aria-hidden>
        {label}
      </Text>
      <ChoiceChips label={label} choices={choices} {...choice} />
    </Column>
  )
}

function PageField({ label, count, value, onChange }: PageProps): ReactNode {
  const [typed, setTyped] = useState<string>()
  const pageIn = (text: string): number | null => {
    const page = parseCount(text)
    return page && page <= count ? page : null
  }
  return (
    <TextField
      label={label}
      inputMode="numeric"
      value={typed ?? String(value)}
      error={typed && !pageIn(typed) ? sayProblem('page_number', { limit: count }) : undefined}
      onBlur={() => setTyped(undefined)}
      onChangeText={(text) => {
        setTyped(text)
        const page = pageIn(text)
        if (page) onChange(page)
      }}
    />
  )
}

type Props = {
  value: Adjustments
  onChange: (change: Partial<Adjustments>) => void
  findings: Finding[]
  pageCount: number
}

/** Only the controls that would change something. */
export function AdjustControls({ value, onChange, findings, pageCount }: Props): ReactNode {
  const { t } = useTranslation()
  const { rotation, scaling, extendBleed, pages } = value
  const found = findings.map(({ code }) => code)
  const PageChooser = pageCount > MOST_PAGE_CHIPS ? PageField : PageChips
  return (
    <>
      <Inline wrap>
        {found.includes('wrong_shape') && (
          <ChoiceChips
            label={t('artworks.adjust.scaling')}
            choices={scalings.map((one) => ({ value: one, label: t(`artworks.adjust.${one}`) }))}
            value={scaling}
            onChange={(chosen) => onChange({ scaling: chosen })}
          />
        )}
        <Chip
          icon={RotateCwIcon}
          label={t('artworks.adjust.rotate')}
          onPress={() => onChange({ rotation: NEXT_ROTATION[rotation] })}
        />
        {extendBleed && (
          <Chip
            selected
            role="checkbox"
            icon={ExpandIcon}
            label={t('artworks.adjust.extended')}
            onPress={() => onChange({ extendBleed: false })}
          />
        )}
      </Inline>
      {pageCount > 1 &&
        pages.map((page, side) => (
          <PageChooser
            key={side}
            label={t(
              `artworks.adjust.pageFor.${pages.length === 1 ? 'only' : side ? 'back' : 'front'}`,
            )}
            count={pageCount}
            value={page}
            onChange={(chosen) =>
              onChange({ pages: pages.map((old, index) => (index === side ? chosen : old)) })
            }
          />
        ))}
    </>
  )
}
