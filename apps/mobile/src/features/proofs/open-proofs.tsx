import { type Order, type OrderItem, type Proof, routes, term } from '@printmarket/contract'
import { openProofOf } from '@printmarket/domain'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { Card, Section } from '@/ui/card'
import { useConfirm } from '@/ui/confirm'
import { Column, Inline } from '@/ui/layout'
import { ErrorNotice, Notice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { Touch } from '@/ui/touch'
import { ArtworkStage, type Side } from '../artworks/artwork-picture'
import { ArtworkViewer } from '../artworks/artwork-viewer'
import { voiceFor } from '../orders/standing'
import { useOrderAction } from '../orders/use-order-action'
import { AskForChanges } from './ask-for-changes'
import { SendProof } from './send-proof'
import { watermarked } from './watermarked'

const answers = { approve: routes.approveProof, withdraw: routes.withdrawProof }

function AnswerButton({
  proof: { id, version },
  answer,
}: {
  proof: Proof
  answer: keyof typeof answers
}): ReactNode {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const action = useOrderAction(answers[answer], () => toast.done(t(`proofs.${answer}.done`)))
  const label = t(`proofs.${answer}.button`)
  const question = {
    title: t(`proofs.${answer}.title`, { version }),
    text: t(`proofs.${answer}.text`),
    confirmLabel: answer === 'approve' ? t('proofs.approve.confirm') : label,
  }
  return (
    <Column gap="sm" grow={answer === 'approve'}>
      <Button
        kind={answer === 'approve' ? 'primary' : 'quiet'}
        small
        label={label}
        needsNetwork
        busy={action.busy}
        onPress={async () => (await confirm(question)) && action.run({ id })}
      />
      <ErrorNotice error={action.error} />
    </Column>
  )
}

/** Every side is laid out, so that nobody approves a back that they never saw. */
function Sides({ proof }: { proof: Proof }): ReactNode {
  const { t } = useTranslation()
  const [enlarged, setEnlarged] = useState<Side>()
  const artwork = watermarked(proof)
  return (
    <>
      {(['front', 'back'] as const).slice(0, proof.sides).map((side) => (
        <Touch
          key={side}
          aria-label={t('proofs.enlarge', { version: proof.version })}
          onPress={() => setEnlarged(side)}
        >
          <ArtworkStage
            artwork={artwork}
            side={side}
            shape={Math.min(1.7, Math.max(1, artwork.aspect))}
          />
        </Touch>
      ))}
      {enlarged && (
        <ArtworkViewer
          artwork={artwork}
          firstSide={enlarged}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </>
  )
}

function OpenProof({
  order,
  item,
  proof,
}: {
  order: Order
  item: OrderItem
  proof: Proof
}): ReactNode {
  const { t } = useTranslation()
  const voice = voiceFor(order.viewer)
  return (
    <Section
      title={t('proofs.title', { version: proof.version })}
      hint={t('orders.line.job', { qty: item.qty, productName: term(item.productName) })}
    >
      <Card>
        {proof.status !== 'sent' && (
          <Notice
            tone="amber"
            title={t('proofs.state.changes', voice)}
            text={t('proofs.quoted', { words: proof.changes })}
          />
        )}
        <Sides proof={proof} />
        {proof.note ? <Text>{t('proofs.quoted', { words: proof.note })}</Text> : null}
        {proof.status === 'sent' && (
          <Text size="label" color="muted">
            {t('proofs.state.sent', voice)}
          </Text>
        )}
        {order.viewer === 'seller' ? (
          <Column gap="xs">
            <SendProof
              order={order}
              item={item}
              kind={proof.status === 'sent' ? 'secondary' : 'tinted'}
            />
            <AnswerButton proof={proof} answer="withdraw" />
          </Column>
        ) : (
          <Inline align="flex-start">
            <AskForChanges proof={proof} />
            {proof.status === 'sent' && <AnswerButton proof={proof} answer="approve" />}
          </Inline>
        )}
      </Card>
    </Section>
  )
}

/** The proofs that hold an order's printing, with what each side can do about them. */
export function OpenProofs({ order }: { order: Order }): ReactNode {
  if (!order.proofWaitsOn) return null
  return order.items.map((item) => {
    const proof = openProofOf(order.proofs, item.id)
    return proof && <OpenProof key={proof.id} order={order} item={item} proof={proof} />
  })
}
