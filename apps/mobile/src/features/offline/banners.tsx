import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw'
import WifiOffIcon from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useUpdate } from '@/platform/use-update'
import { Button } from '@/ui/button'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { useIsOffline } from '@/ui/use-is-offline'

/** The strip above every screen: that the app is offline, or else that a newer one is ready. */
export function Banners(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const offline = useIsOffline()
  const update = useUpdate()
  return (
    <View aria-live="polite">
      {offline && (
        <Inline role="status" style={[styles.strip, styles.offline]}>
          <Icon icon={WifiOffIcon} size={16} color="amber" />
          <Text size="label" strong color="amber" style={styles.whole}>
            {t('offline.title')}
          </Text>
          <Text size="caption">{t('offline.text')}</Text>
        </Inline>
      )}
      {!offline && update && (
        <Inline role="status" style={[styles.strip, styles.update]}>
          <Icon icon={RefreshCwIcon} size={16} color="cyan" />
          <Text size="label">{t('offline.newVersion')}</Text>
          <Button kind="quiet" small label={t('offline.reload')} onPress={update} />
        </Inline>
      )}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  strip: { justifyContent: 'center', paddingHorizontal: space.lg },
  offline: { paddingVertical: space.sm, backgroundColor: colors.amberWash },
  update: { backgroundColor: colors.cyanWash },
  whole: { flexShrink: 0 },
}))
