import { GoogleLogin, GoogleOAuthProvider } from '@react-oauth/google'
import { type ReactNode, useState } from 'react'
import { useColorScheme, View } from 'react-native'
import { Button } from '@/ui/button'
import { useIsOffline } from '@/ui/use-is-offline'
import type { GoogleButtonProps } from './google-button'

/** The widest that Google will draw it. */
const MAX_WIDTH_PX = 400

/** In a browser, only the button that Google's own script draws can give an ID token. */
export function GoogleButton({ google, label, onIdToken, onError }: GoogleButtonProps): ReactNode {
  const dark = useColorScheme() === 'dark'
  const offline = useIsOffline()
  const [width, setWidth] = useState<number>()
  const [scriptFailed, setScriptFailed] = useState(false)
  // Pressing this one mounts the provider afresh, which fetches the script again.
  if (offline || scriptFailed)
    return <Button label={label} needsNetwork onPress={() => setScriptFailed(false)} />
  return (
    <View
      style={{ alignItems: 'center' }}
      onLayout={({ nativeEvent }) => setWidth(Math.min(nativeEvent.layout.width, MAX_WIDTH_PX))}
    >
      <GoogleOAuthProvider
        clientId={google.webClientId}
        onScriptLoadError={() => {
          setScriptFailed(true)
          onError()
        }}
      >
        <GoogleLogin
          text="continue_with"
          theme={dark ? 'filled_black' : 'outline'}
          logo_alignment="center"
          width={width}
          // A frame whose scheme differs from its page's is given an opaque ground.
          containerProps={{ style: { colorScheme: 'light' } }}
          onSuccess={({ credential }) => (credential ? onIdToken(credential) : onError())}
          onError={onError}
        />
      </GoogleOAuthProvider>
    </View>
  )
}
