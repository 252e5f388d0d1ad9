import type { sessionStore as native } from './session-store'

const KEY = 'session'
const PER_TAB = 'session-per-tab'

/** Marks a session as open in this tab until the tab closes. Says whether it was free. */
function hold(session: string): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(session, { ifAvailable: true }, (lock) => {
      resolve(lock !== null)
      return lock && new Promise(() => {})
    })
  })
}

/**
 * A tab keeps its own session, and a new tab resumes the latest. In the demo it does so only if no other
 * tab has that one open, so that a second tab can sign in as somebody else.
 */
export const sessionStore: typeof native = {
  async read() {
    const own = sessionStorage.getItem(KEY)
    const session = own ?? localStorage.getItem(KEY)
    if (!session) return null
    const isTaken = localStorage.getItem(PER_TAB) === 'true' && !(await hold(session))
    if (isTaken && !own) return null
    sessionStorage.setItem(KEY, session)
    return session
  },
  async write(session, perTab) {
    sessionStorage.setItem(KEY, session)
    localStorage.setItem(KEY, session)
    localStorage.setItem(PER_TAB, String(perTab))
    if (perTab) await hold(session)
  },
  async clear() {
    if (localStorage.getItem(KEY) === sessionStorage.getItem(KEY)) localStorage.removeItem(KEY)
    sessionStorage.removeItem(KEY)
  },
  onClearedElsewhere(listener) {
    addEventListener('storage', ({ key, oldValue, newValue }) => {
      if (key === KEY && newValue === null && oldValue === sessionStorage.getItem(KEY)) listener()
    })
  },
}
