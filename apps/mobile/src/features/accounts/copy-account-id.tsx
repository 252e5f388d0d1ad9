import { setStringAsync } from 'expo-clipboard'
import CopyIcon from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/data/use-me'
import { Rows } from '@/ui/card'
import { Row } from '@/ui/row'
import { toast } from '@/ui/toast'

/** The operator grants the support role by this id. It is copied, never shown. */
export function CopyAccountId(): ReactNode {
  const { t } = useTranslation()
  const { id } = useMe()
  async function copy(): Promise<void> {
    if (await setStringAsync(id).catch(() => false)) toast.done(t('accounts.id.copied'))
    else toast.error(t('accounts.id.notCopied'))
  }
  return (
    <Rows>
      <Row
        icon={CopyIcon}
        title={t('accounts.id.copy')}
        detail={t('accounts.id.detail')}
        trailing={null}
        onPress={copy}
      />
    </Rows>
  )
}
