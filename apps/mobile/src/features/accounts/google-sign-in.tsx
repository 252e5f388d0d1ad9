import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { GoogleButton, type GoogleButtonProps } from '@/platform/google-button'
import { Column } from '@/ui/layout'
import { ErrorNotice, Notice } from '@/ui/notice'
import { Skeleton } from '@/ui/states'
import { useSignIn } from './sign-in'

export function GoogleSignIn({ google }: Pick<GoogleButtonProps, 'google'>): ReactNode {
  const { t } = useTranslation()
  const signIn = useSignIn()
  const [googleFailed, setGoogleFailed] = useState(false)
  if (signIn.isPending) return <Skeleton rows={1} height={48} />
  return (
    <Column gap="sm">
      {googleFailed ? (
        <Notice tone="red" text={t('accounts.signIn.failed')} />
      ) : (
        <ErrorNotice error={signIn.error} />
      )}
      <GoogleButton
        google={google}
        label={t('accounts.signIn.google')}
        onError={() => setGoogleFailed(true)}
        onIdToken={(idToken) => {
          setGoogleFailed(false)
          signIn.mutate({ idToken })
        }}
      />
    </Column>
  )
}
