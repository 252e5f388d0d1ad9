import { i18n } from '@printmarket/contract'
import { setStringAsync } from 'expo-clipboard'
import { toast } from './toast'

export async function copy(text: string, done: string = i18n.t('ui.copied')): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) toast.done(done)
  else toast.error(i18n.t('ui.notCopied'))
}
