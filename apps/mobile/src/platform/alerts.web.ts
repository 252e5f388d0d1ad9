import type { PushTarget } from '@printmarket/contract'
import type { Alert, Alerts } from './alerts.types'

const CHIME_HZ = [784, 1047]
const NOTE_S = 0.18

let audio: AudioContext | undefined
let openTarget: ((target: PushTarget) => void) | undefined

function chime(): void {
  // A page may make no sound before its first press, and would play it late instead.
  if (!navigator.userActivation.hasBeenActive) return
  audio ??= new AudioContext()
  for (const [index, frequency] of CHIME_HZ.entries()) {
    const start = audio.currentTime + index * NOTE_S
    const volume = new GainNode(audio)
    volume.gain.setValueAtTime(0.3, start).exponentialRampToValueAtTime(0.001, start + 3 * NOTE_S)
    const tone = new OscillatorNode(audio, { frequency })
    tone.connect(volume).connect(audio.destination)
    tone.start(start)
    tone.stop(start + 3 * NOTE_S)
  }
}

async function notify({ title, body, target, path }: Alert): Promise<void> {
  // Under one tag, several tabs raise one notification.
  const options = { body, tag: target.id, data: { target, path } }
  try {
    const shown = new Notification(title, options)
    shown.addEventListener('click', () => {
      window.focus()
      shown.close()
      openTarget?.(target)
    })
  } catch {
    // Phones' browsers let only a service worker raise one. It hears the tap in notification-click.js.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options)
  }
}

const permissions = { granted: 'granted', default: 'unasked', denied: 'denied' } as const

export const alerts: Alerts = {
  kind: 'browser',
  permission: async () =>
    'Notification' in window ? permissions[Notification.permission] : 'unavailable',
  async ask() {
    if ((await Notification.requestPermission()) === 'granted') chime()
  },
  pushToken: async () => null,
  onOpened(open) {
    openTarget = open
    const hear = ({ data }: MessageEvent): unknown =>
      data?.type === 'notification-click' && open(data.target)
    const worker = 'serviceWorker' in navigator ? navigator.serviceWorker : undefined
    worker?.addEventListener('message', hear)
    return () => {
      openTarget = undefined
      worker?.removeEventListener('message', hear)
    }
  },
  show(alert) {
    chime()
    if (document.hasFocus()) return
    if ('Notification' in window && Notification.permission === 'granted') void notify(alert)
  },
  showWaiting(count) {
    const title = document.title.replace(/^\(\d+\) /, '')
    document.title = count > 0 ? `(${count}) ${title}` : title
  },
}
