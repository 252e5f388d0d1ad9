import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useLiveUpdates } from '@/data/live'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { useIsOffline } from '@/ui/use-is-offline'
import { usePushes } from './use-pushes'
import { useShopAlerts } from './use-shop-alerts'

/** Most drops mend sooner than this, and are not worth a word. */
const MENTION_AFTER_MS = 1500

function Reconnecting(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const [lasting, setLasting] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setLasting(true), MENTION_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    lasting && (
      <Text role="status" size="label" color="amber" strong center style={styles.strip}>
        {t('chat.reconnecting')}
      </Text>
    )
  )
}

/** Mounted once. It keeps the app live, and says when it is not. */
export function LiveStatus(): ReactNode {
  const { down } = useLiveUpdates()
  const offline = useIsOffline()
  usePushes()
  useShopAlerts()
  return down && !offline && <Reconnecting />
}

const useStyles = makeStyles((colors) => ({
  strip: { flexShrink: 0, padding: space.xs, backgroundColor: colors.amberWash },
}))
