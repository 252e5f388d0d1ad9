import type { Area } from '@printmarket/contract'
import { parsePastedLocation, type Point } from '@printmarket/domain'
import { useMutation } from '@tanstack/react-query'
import LinkIcon from 'lucide-react-native/icons/link'
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed'
import MapPinnedIcon from 'lucide-react-native/icons/map-pinned'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { locateDevice } from '@/platform/device-location'
import { Button } from '@/ui/button'
import { Rows } from '@/ui/card'
import { Column } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Row } from '@/ui/row'
import { FieldNote, TextField } from '@/ui/text-field'
import { AreaSheet } from './area-sheet'
import { PinGrid } from './pin-grid'

type Props = {
  value: Point | null
  /** With the area or the device, if that is where the point came from. */
  onChange: (point: Point, area?: Area, source?: 'device') => void
  error?: string
}

/** Finds a place without a map: from the device, a pasted link or an area, and then by moving its pin. */
export function PlacePicker({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation()
  const [origin, setOrigin] = useState(value)
  const [way, setWay] = useState<'paste' | 'area'>()
  const [pasted, setPasted] = useState('')
  const found: Props['onChange'] = (point, area, source) => {
    setOrigin(point)
    onChange(point, area, source)
  }
  const device = useMutation({
    mutationFn: () => locateDevice({ pressed: true }),
    onSuccess: (point) => typeof point === 'object' && found(point, undefined, 'device'),
  })
  const reading = parsePastedLocation(pasted)

  function paste(text: string): void {
    setPasted(text)
    const read = parsePastedLocation(text)
    if ('point' in read) found(read.point)
  }

  return (
    <Column>
      <Button
        kind="secondary"
        icon={LocateFixedIcon}
        label={t('location.picker.here')}
        busy={device.isPending}
        onPress={() => device.mutate()}
      />
      {typeof device.data === 'string' && (
        <Notice tone="amber" text={t(`location.picker.${device.data}`)} />
      )}
      <Rows>
        <Row
          icon={MapPinnedIcon}
          title={t('location.picker.area')}
          onPress={() => setWay('area')}
        />
        <Row icon={LinkIcon} title={t('location.picker.paste')} onPress={() => setWay('paste')} />
      </Rows>
      {way === 'paste' && (
        <TextField
          label={t('location.picker.pasteLabel')}
          placeholder={t('location.picker.pasteExample')}
          error={
            pasted.trim() && 'problem' in reading
              ? t(`location.picker.${reading.problem}`)
              : undefined
          }
          value={pasted}
          onChangeText={paste}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {way === 'area' && (
        <AreaSheet
          onClose={() => setWay(undefined)}
          onChoose={(area) => {
            setWay(undefined)
            found({ lat: area.lat, lng: area.lng }, area)
          }}
        />
      )}
      {value && (
        <PinGrid origin={origin ?? value} value={value} onChange={(point) => onChange(point)} />
      )}
      <FieldNote error={error} />
    </Column>
  )
}
