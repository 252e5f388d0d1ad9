import { showToast } from '@/platform/toaster'

/** A passing word. Anything that needs an answer, such as a retry, belongs on the screen. */
export const toast = {
  done: (title: string): void => showToast({ title, preset: 'done', duration: 3 }),
  error: (title: string): void => showToast({ title, preset: 'error', duration: 5 }),
}
