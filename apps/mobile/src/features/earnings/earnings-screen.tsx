import { type Earnings, routes } from '@printmarket/contract'
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet'
import LandmarkIcon from 'lucide-react-native/icons/landmark'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi, usePagedApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Rows } from '@/ui/card'
import { Notice } from '@/ui/notice'
import { PagedList } from '@/ui/paged-list'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { Awaiting, Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { Balances } from './balances'
import { EarningRow } from './earning-row'
import { PayoutDetailsSheet } from './payout-details-sheet'
import { StatementsSheet } from './statements-sheet'

type SheetName = 'details' | 'statements'

function Paperwork({
  earnings: { payoutDetails: details, months },
  onOpen,
}: {
  earnings: Earnings
  onOpen: (sheet: SheetName) => void
}): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {!details && (
        <Notice tone="amber" icon={LandmarkIcon} text={t('earnings.details.missing')}>
          <Button small label={t('earnings.details.add')} onPress={() => onOpen('details')} />
        </Notice>
      )}
      {(details || months.length > 0) && (
        <Rows>
          {details && (
            <Row
              icon={LandmarkIcon}
              title={t('earnings.details.title')}
              detail={
                details.method === 'upi'
                  ? details.upiId
                  : t('earnings.details.bankSummary', {
                      ending: details.accountNumber.slice(-4),
                      ifsc: details.ifsc,
                    })
              }
              onPress={() => onOpen('details')}
            />
          )}
          {months.length > 0 && (
            <Row
              icon={FileSpreadsheetIcon}
              title={t('earnings.statements.title')}
              detail={t('earnings.statements.hint')}
              onPress={() => onOpen('statements')}
            />
          )}
        </Rows>
      )}
    </>
  )
}

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation()
  const [sheet, setSheet] = useState<SheetName>()
  const summary = useApi(routes.getEarnings)
  const history = usePagedApi(routes.listEarningEntries)
  const earnings = summary.data
  const refetch = (): Promise<unknown> => Promise.all([summary.refetch(), history.refetch()])
  const close = (): void => setSheet(undefined)
  if (!earnings)
    return (
      <Screen title={t('earnings.title')} back="/seller">
        <Awaiting query={summary} />
      </Screen>
    )
  return (
    <Screen title={t('earnings.title')} back="/seller" fixed>
      <PagedList
        query={{ ...history, refetch }}
        header={
          <>
            <Balances earnings={earnings} />
            <Paperwork earnings={earnings} onOpen={setSheet} />
            <Text size="title" heading={2}>
              {t('earnings.history')}
            </Text>
          </>
        }
        empty={
          <Empty icon={LandmarkIcon} title={t('earnings.none')} text={t('earnings.noneHint')} />
        }
        renderItem={(entry) => <EarningRow entry={entry} />}
      />
      {sheet === 'details' && <PayoutDetailsSheet saved={earnings.payoutDetails} onClose={close} />}
      {sheet === 'statements' && <StatementsSheet months={earnings.months} onClose={close} />}
    </Screen>
  )
}
