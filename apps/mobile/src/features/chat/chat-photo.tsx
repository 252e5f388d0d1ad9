import { type Message, routes } from '@printmarket/contract'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ApiImage } from '@/data/api-image'
import { formatMoment } from '@/ui/dates'
import { IconButton } from '@/ui/icon-button'
import { Inline } from '@/ui/layout'
import { Overlay } from '@/ui/overlay'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/touch'

/** A panorama or a long receipt is cropped in its bubble, and whole when opened. */
const bubbleAspect = (aspect: number | null): number => Math.min(2, Math.max(0.75, aspect ?? 1))

export function ChatPhoto({ message: { id, imageAspect, at } }: { message: Message }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const [open, setOpen] = useState(false)
  const label = t('chat.messages.photo')
  const close = (): void => setOpen(false)
  return (
    <>
      <Touch aria-label={t('chat.messages.openPhoto')} onPress={() => setOpen(true)}>
        <ApiImage
          route={routes.getMessageThumbnail}
          id={id}
          label={label}
          style={[styles.thumbnail, { aspectRatio: bubbleAspect(imageAspect) }]}
        />
      </Touch>
      {open && (
        <Overlay label={label} onClose={close}>
          <View
            style={[
              styles.viewer,
              { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
            ]}
          >
            <Inline style={styles.header}>
              <Text strong grow>
                {formatMoment(at)}
              </Text>
              <IconButton icon={XIcon} label={t('ui.close')} onPress={close} />
            </Inline>
            <ApiImage
              route={routes.getMessageImage}
              id={id}
              label={label}
              contentFit="contain"
              style={styles.whole}
            />
          </View>
        </Overlay>
      )}
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  thumbnail: {
    width: '100%',
    marginVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  viewer: { flex: 1, backgroundColor: colors.ground },
  header: { padding: space.sm, paddingLeft: space.lg },
  whole: { flex: 1, marginBottom: space.lg },
}))
