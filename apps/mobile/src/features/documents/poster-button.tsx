import { documentNames, routes } from '@printmarket/contract'
import QrCodeIcon from 'lucide-react-native/icons/qr-code'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { locate } from '@/data/api'
import { useApi } from '@/data/queries'
import { DocumentButton } from './document-button'

export function PosterButton(): ReactNode {
  const { t } = useTranslation()
  const { data: shop } = useApi(routes.getOwnShop)
  return (
    <DocumentButton
      icon={QrCodeIcon}
      label={t('documents.poster')}
      disabledBecause={shop?.isPublic === false && t('documents.posterNeedsPage')}
      file={() => ({ ...locate(routes.getPoster), name: documentNames.poster })}
    />
  )
}
