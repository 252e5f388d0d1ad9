import { type ErrorBoundaryProps, router } from 'expo-router'
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { I18nextProvider, useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/ui/button'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { useColors } from '@/ui/theme'
import { i18n } from '@/words'

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t('navigation.appName')} back="/">
      <Empty
        icon={SearchXIcon}
        title={t('navigation.notFound.title')}
        text={t('navigation.notFound.text')}
      >
        <Button label={t('navigation.notFound.home')} onPress={() => router.replace('/')} />
      </Empty>
    </Screen>
  )
}

/** Shown in place of the whole app, so it can count on none of its providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().ground }}>
        <Empty
          icon={CircleAlertIcon}
          title={i18n.t('navigation.crashed.title')}
          text={i18n.t('navigation.crashed.text')}
        >
          <Button label={i18n.t('ui.retry')} onPress={retry} />
        </Empty>
      </View>
    </I18nextProvider>
  )
}
