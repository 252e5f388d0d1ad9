import type { Config } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { GoogleOneTapSignIn, isErrorWithCode, statusCodes } from 'react-native-nitro-google-signin'
import { Button } from '@/ui/button'

export type GoogleButtonProps = {
  google: NonNullable<Config['google']>
  label: string
  onIdToken: (idToken: string) => void
  /** Not called when the person backs out. */
  onError: () => void
}

/** Undefined if the person backs out, which Google reports in either of two ways. */
async function askGoogle(google: GoogleButtonProps['google']): Promise<string | undefined> {
  try {
    GoogleOneTapSignIn.configure(google)
    await GoogleOneTapSignIn.checkPlayServices()
    const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn()
    // Android answers so when the phone has no Google account, and shows nothing itself.
    if (type === 'noSavedCredentialFound') throw new Error('Google found no account to offer')
    // Google's library would keep the account on the device, past our own sign-out.
    if (data) await GoogleOneTapSignIn.signOut()
    return data?.idToken
  } catch (error) {
    if (isErrorWithCode(error) && error.code === statusCodes.SIGN_IN_CANCELLED) return undefined
    throw error
  }
}

export function GoogleButton({ google, label, onIdToken, onError }: GoogleButtonProps): ReactNode {
  const [asking, setAsking] = useState(false)
  async function ask(): Promise<void> {
    setAsking(true)
    const idToken = await askGoogle(google).catch(onError)
    setAsking(false)
    if (idToken) onIdToken(idToken)
  }
  return <Button label={label} needsNetwork busy={asking} onPress={ask} />
}
