import { type Area, routes } from '@printmarket/contract'
import MapPinnedIcon from 'lucide-react-native/icons/map-pinned'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Chip } from '@/ui/chip'
import { Column, Inline } from '@/ui/layout'
import { Sheet } from '@/ui/sheet'
import { Empty, Loaded } from '@/ui/states'
import { Text } from '@/ui/text'

export function AreaSheet({
  onChoose,
  onClose,
}: {
  onChoose: (area: Area) => void
  onClose: () => void
}): ReactNode {
  const { t } = useTranslation()
  const areas = useApi(routes.listAreas)
  return (
    <Sheet open title={t('location.picker.areas')} onClose={onClose}>
      <Loaded query={areas}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon={MapPinnedIcon} title={t('location.picker.noAreas')} />
          ) : (
            [...new Set(items.map((area) => area.city))].map((city) => (
              <Column key={city} gap="sm">
                <Text strong heading={3}>
                  {city}
                </Text>
                <Inline wrap>
                  {items
                    .filter((area) => area.city === city)
                    .map((area) => (
                      <Chip
                        key={area.locality}
                        label={area.locality || city}
                        onPress={() => onChoose(area)}
                      />
                    ))}
                </Inline>
              </Column>
            ))
          )
        }
      </Loaded>
    </Sheet>
  )
}
