import CopyIcon from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/data/use-me'
import { Rows } from '@/ui/card'
import { copy } from '@/ui/copy'
import { Row } from '@/ui/row'

/** The operator grants the support role by this id. It is copied, never shown. */
export function CopyAccountId(): ReactNode {
  const { t } = useTranslation()
  const { id } = useMe()
  return (
    <Rows>
      <Row
        icon={CopyIcon}
        title={t('accounts.id.copy')}
        detail={t('accounts.id.detail')}
        trailing={null}
        onPress={() => copy(id, t('accounts.id.copied'))}
      />
    </Rows>
  )
}
