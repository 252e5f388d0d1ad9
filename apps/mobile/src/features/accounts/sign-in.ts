import { routes } from '@printmarket/contract'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { api } from '@/data/api'
import { currentSession, forgetSession, startSession } from '@/data/session'

/** Trades an ID token, Google's or the demo's, for a token of our own. */
export function useSignIn(): UseMutationResult<
  void,
  Error,
  { idToken: string } | { demoSub: string }
> {
  return useMutation({
    async mutationFn(proof) {
      const demo = 'demoSub' in proof
      const { idToken } = demo
        ? await api(routes.issueDemoIdToken, { body: { sub: proof.demoSub } })
        : proof
      const { token } = await api(routes.createSession, undefined, { token: idToken })
      await startSession(token, { demo })
    },
  })
}

export async function signOut(): Promise<void> {
  const token = currentSession()?.token
  await forgetSession()
  // Offline, the token cannot be revoked. It is gone from the device, and lapses by itself.
  await api(routes.endSession, undefined, { token }).catch(() => {})
}
