import { routes } from '@printmarket/contract'
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { CropMarks } from '@/ui/crop-marks'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { space } from '@/ui/tokens'
import { ProductPicture } from '../catalogue/product-picture'
import { LanguageChips } from '../language/language-choice'
import { Brand, DemoBadge } from '../navigation/brand'
import { DemoChooser } from './demo-chooser'
import { GoogleSignIn } from './google-sign-in'

const SHOWN = ['visiting-card', 'bill-book', 'banner', 'sticker']

/** Given for a visitor who came from a shop's page. */
type Props = { shopName?: string; onBack?: () => void }

export function SignInScreen({ shopName, onBack }: Props): ReactNode {
  const { t } = useTranslation()
  const config = useApi(routes.getConfig)
  const [choosing, setChoosing] = useState(false)
  const { bottom } = useSafeAreaInsets()
  const width = Math.min(useWindowDimensions().width - 88, 380)
  return (
    <ScrollView
      role="main"
      contentContainerStyle={[styles.page, { paddingBottom: bottom + space.xl }]}
    >
      <Column gap="xl" style={styles.column}>
        <Inline between>
          <Inline gap="xs">
            {onBack && <IconButton icon={ArrowLeftIcon} label={t('ui.back')} onPress={onBack} />}
            <Brand />
          </Inline>
          <DemoBadge />
        </Inline>
        <CropMarks width={width} height={width * 0.75}>
          <Inline wrap gap="none" style={{ width }}>
            {SHOWN.map((id) => (
              <View key={id} style={styles.quarter}>
                <ProductPicture productId={id} />
              </View>
            ))}
          </Inline>
        </CropMarks>
        <Column gap="sm">
          <Text size="display" heading={1}>
            {shopName ? t('accounts.signIn.forShop', { shopName }) : t('accounts.signIn.headline')}
          </Text>
          <Text color="muted">
            {t(shopName ? 'accounts.signIn.forShopText' : 'accounts.signIn.pitch')}
          </Text>
        </Column>
        <Loaded query={config} skeleton={<Skeleton rows={1} height={48} />}>
          {({ mode, google }) =>
            mode === 'production' && google ? (
              <GoogleSignIn google={google} />
            ) : (
              <Button
                label={t('accounts.signIn.google')}
                needsNetwork
                disabledBecause={mode !== 'demo' && t('accounts.signIn.unavailable')}
                onPress={() => setChoosing(true)}
              />
            )
          }
        </Loaded>
        <Column align="center">
          <LanguageChips />
        </Column>
      </Column>
      {choosing && <DemoChooser onClose={() => setChoosing(false)} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  quarter: { width: '50%' },
})
