import type { DesignDetail } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { ArtworkPicture } from '../artworks/artwork-picture'

const BOX = { width: 68, height: 48 }

type Props = {
  versions: DesignDetail['versions']
  shownId: string
  onShow: (id: string) => void
}

export function VersionStrip({ versions, shownId, onShow }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  if (versions.length < 2) return null
  return (
    <Column gap="xs">
      <Text size="label" strong aria-hidden>
        {t('designs.versions.title')}
      </Text>
      <Inline wrap role="radiogroup" aria-label={t('designs.versions.title')}>
        {versions.map((version, index) => {
          const isShown = version.id === shownId
          const name =
            index === 0
              ? t('designs.versions.first')
              : version.prompt || t('designs.versions.edited')
          return (
            <Touch
              key={version.id}
              role="radio"
              aria-checked={isShown}
              aria-label={t('designs.versions.spoken', { number: index + 1, name })}
              onPress={() => onShow(version.id)}
              style={[styles.version, isShown && styles.shown]}
            >
              <Column align="center" style={styles.picture}>
                <ArtworkPicture artwork={version} box={BOX} />
              </Column>
              <Text size="caption" center numberOfLines={1} color={isShown ? 'accent' : 'muted'}>
                {name}
              </Text>
            </Touch>
          )
        })}
      </Inline>
    </Column>
  )
}

const useStyles = makeStyles((colors) => ({
  version: {
    width: 82,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  shown: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  picture: { height: BOX.height + space.xs, justifyContent: 'center' },
}))
