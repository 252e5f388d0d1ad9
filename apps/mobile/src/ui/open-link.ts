import { i18n } from '@printmarket/contract'
import { Linking } from 'react-native'
import { toast } from './toast'

/** Hands a link to another app. A phone refuses one that none of its apps takes. */
export function openLink(url: string, ifRefused: string = i18n.t('ui.cannotOpen')): void {
  Linking.openURL(url).catch(() => toast.error(ifRefused))
}
