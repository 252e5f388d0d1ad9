import ScaleIcon from 'lucide-react-native/icons/scale'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { Sheet } from '@/ui/sheet'
import { Comparison, type ComparisonProps } from './comparison'

export function CompareButton({ onChoose, ...job }: ComparisonProps): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const close = (): void => setOpen(false)
  return (
    <>
      <Button
        kind="secondary"
        icon={ScaleIcon}
        label={t('comparison.title')}
        needsNetwork
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet open title={t('comparison.title')} onClose={close}>
          <Comparison
            {...job}
            onLeave={close}
            onChoose={(listingId) => {
              close()
              onChoose(listingId)
            }}
          />
        </Sheet>
      )}
    </>
  )
}
