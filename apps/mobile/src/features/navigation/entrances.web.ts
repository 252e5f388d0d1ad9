// These are not routes, so nothing else keeps them, and the form library, out of every visit's first file.
import { lazy } from 'react'

export const WelcomeScreen = lazy(async () => ({
  default: (await import('../accounts/welcome-screen')).WelcomeScreen,
}))
export const VisitorScreen = lazy(async () => ({
  default: (await import('../shops/visitor-screen')).VisitorScreen,
}))
