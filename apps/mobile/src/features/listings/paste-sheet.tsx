import { sayProblem } from '@printmarket/contract'
import { type NamedGroup, type PastedCard, type Rate, readPastedCard } from '@printmarket/domain'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { Rows } from '@/ui/card'
import { Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Row } from '@/ui/row'
import { Sheet } from '@/ui/sheet'
import { Text } from '@/ui/text'
import { TextField } from '@/ui/text-field'
import { space } from '@/ui/tokens'

type Props = {
  /** What has been pasted already, if anything. */
  text: string
  listed: NamedGroup[]
  onUse: (card: PastedCard) => void
  onClose: () => void
}

/** How the table was understood, so that the seller sees it before it replaces anything. */
function Reading({ card, listed }: { card: PastedCard; listed: NamedGroup[] }): ReactNode {
  const { t } = useTranslation()
  const titleOf = (rate: Rate): string =>
    Object.values(rate.choices).join(' · ') || t('listings.card.total')
  const additions = card.groups.flatMap(({ name, labels }) => {
    const known = listed.find((group) => group.name === name)?.labels ?? []
    const added = labels.filter((label) => !known.includes(label))
    return added.length > 0 ? [t('listings.paste.adds', { name, labels: added.join(', ') })] : []
  })
  return (
    <>
      <Notice
        tone="green"
        text={[t('listings.paste.found', { count: card.rates.length }), ...additions].join(' ')}
      />
      <Rows>
        {[...new Set(card.rates.map(titleOf))].map((title) => (
          <Row key={title} title={title}>
            <Inline wrap gap="none" style={{ columnGap: space.lg }}>
              {card.rates
                .filter((rate) => titleOf(rate) === title)
                .map(({ qty, total }) => (
                  <Text key={qty} size="label" color="muted">
                    {t('listings.paste.rate', { qty, total })}
                  </Text>
                ))}
            </Inline>
          </Row>
        ))}
      </Rows>
    </>
  )
}

export function PasteSheet({ text: pasted, listed, onUse, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const [text, setText] = useState(pasted)
  const read = text.trim() ? readPastedCard(text, listed) : null
  const card = read && 'rates' in read ? read : null
  return (
    <Sheet
      open
      title={t('listings.paste.title')}
      hasDraft={text !== pasted}
      onClose={onClose}
      bar={
        <Button
          label={t('listings.paste.use')}
          disabledBecause={!card && t(read ? 'listings.paste.wrong' : 'listings.paste.nothing')}
          onPress={() => card && onUse(card)}
        />
      }
    >
      <TextField
        multiline
        numberOfLines={6}
        autoFocus={!pasted}
        autoCorrect={false}
        label={t('listings.paste.field')}
        hint={t('listings.paste.hint')}
        placeholder={t('listings.paste.example')}
        error={
          read && 'problem' in read ? sayProblem(read.problem.name, read.problem.cell) : undefined
        }
        value={text}
        onChangeText={setText}
      />
      {card && <Reading card={card} listed={listed} />}
    </Sheet>
  )
}
