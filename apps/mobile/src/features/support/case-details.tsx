import { routes, type SupportCase } from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import FlagIcon from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ApiImage } from '@/data/api-image'
import { Rows, Section } from '@/ui/card'
import { formatMoment } from '@/ui/dates'
import { Notice } from '@/ui/notice'
import { Row } from '@/ui/row'
import { Text } from '@/ui/text'
import { space } from '@/ui/tokens'
import { WalletRow } from '../ledger/wallet-row'
import { OrderFacts } from '../orders/order-facts'
import { CasePeople } from './case-people'

function Amount({ of }: { of: number }): ReactNode {
  return <Text strong>{formatRupees(of)}</Text>
}

/** Everything that an agent may see about a case, and can change none of from here. */
export function CaseDetails({ supportCase }: { supportCase: SupportCase }): ReactNode {
  const { t } = useTranslation()
  const { order, wallet, payments, reports, credits } = supportCase
  return (
    <>
      <CasePeople supportCase={supportCase} />
      {reports.length > 0 && (
        <Section title={t('support.case.reports')}>
          <Rows>
            {reports.map(({ kind, targetId, about }) => (
              <Row
                key={targetId}
                icon={FlagIcon}
                title={t(`support.case.reported.${kind}`)}
                detail={about || t('support.case.noWords')}
              >
                {kind === 'design' && about ? (
                  <ApiImage
                    route={routes.getArtworkPreview}
                    id={targetId}
                    label={about}
                    contentFit="contain"
                    style={styles.design}
                  />
                ) : null}
              </Row>
            ))}
          </Rows>
        </Section>
      )}
      {credits.length > 0 && (
        <Section title={t('support.case.credits')}>
          <Rows>
            {credits.map(({ amount, reason, chargedToShop, at }, index) => (
              <Row
                key={index}
                title={reason}
                detail={
                  chargedToShop
                    ? t('support.case.chargedToShop', { when: formatMoment(at) })
                    : formatMoment(at)
                }
                trailing={<Amount of={amount} />}
              />
            ))}
          </Rows>
        </Section>
      )}
      {order ? (
        <>
          <Section title={t('support.case.payments')}>
            {payments.length === 0 ? (
              <Text color="muted">{t('support.case.noPayments')}</Text>
            ) : (
              <Rows>
                {payments.map(({ kind, amount, providerRef, boughtNothing, at }, index) => (
                  <Row
                    key={index}
                    title={t(`support.case.kinds.${boughtNothing ? 'boughtNothing' : kind}`)}
                    detail={formatMoment(at)}
                    trailing={<Amount of={amount} />}
                  >
                    {providerRef ? (
                      <Text size="caption" color="muted" selectable>
                        {t('support.case.reference', { providerRef })}
                      </Text>
                    ) : null}
                  </Row>
                ))}
              </Rows>
            )}
          </Section>
          <OrderFacts order={order} />
        </>
      ) : (
        <>
          {wallet.length > 0 && (
            <Section title={t('support.case.walletHistory')}>
              <Rows>
                {wallet.map((entry) => (
                  <WalletRow key={entry.id} entry={entry} />
                ))}
              </Rows>
            </Section>
          )}
          <Notice text={t('support.case.noOrder')} />
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({ design: { height: 200, marginTop: space.sm } })
