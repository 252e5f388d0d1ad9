import type { PushTarget } from '@printmarket/contract'

/** `unavailable` is a build with no push project, or a browser with no notifications. */
export type Permission = 'granted' | 'unasked' | 'denied' | 'unavailable'

/** `path` is where `target` leads, for a tap that comes after the tab has closed. */
export type Alert = { title: string; body: string; target: PushTarget; path: string }

/** How a device gets its owner's attention: a phone by the server's pushes, and a browser by itself. */
export type Alerts = {
  /** A browser lets only a press ask for permission, and has no pushes. */
  kind: 'push' | 'browser'
  permission(): Promise<Permission>
  ask(): Promise<void>
  /** Null where there are no pushes. It needs permission. */
  pushToken(): Promise<string | null>
  /** Hears of each alert that is tapped, including one that started the app. Gives the way to stop. */
  onOpened(open: (target: PushTarget) => void): () => void
  /** For what the socket brings. A phone ignores it, since the same news comes as a push. */
  show(alert: Alert): void
  showWaiting(count: number): void
}
