import { i18n, PUSH_CHANNEL, pushTarget } from '@printmarket/contract'
import Constants from 'expo-constants'
import * as Notifications from 'expo-notifications'
import type { Alerts } from './alerts.types'

const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId

/** Android shows no permission prompt, and gives no token, until the app has a channel. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export const alerts: Alerts = {
  kind: 'push',
  async permission() {
    if (!projectId) return 'unavailable'
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync()
    // Android can hold the permission and still have the app's notifications turned off.
    if (granted) return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'granted'
    return canAskAgain ? 'unasked' : 'denied'
  },
  async ask() {
    await createChannel()
    await Notifications.requestPermissionsAsync()
  },
  async pushToken() {
    await createChannel()
    return (await Notifications.getExpoPushTokenAsync({ projectId })).data
  },
  onOpened(open) {
    if (!projectId) return () => {}
    Notifications.setNotificationHandler({
      handleNotification: async ({ request }) => {
        // A shop must hear a new order though the app is open. The rest is already on screen as a count.
        const target = pushTarget.safeParse(request.content.data).data
        const loud = target?.screen === 'order' && target.as === 'seller'
        return {
          shouldShowBanner: loud,
          shouldPlaySound: loud,
          shouldShowList: loud,
          shouldSetBadge: false,
        }
      },
    })
    function follow(response: Notifications.NotificationResponse | null): void {
      if (!response) return
      Notifications.clearLastNotificationResponse()
      const target = pushTarget.safeParse(response.notification.request.content.data).data
      if (target) open(target)
    }
    follow(Notifications.getLastNotificationResponse())
    const listening = Notifications.addNotificationResponseReceivedListener(follow)
    return () => {
      listening.remove()
      // The account is leaving this phone, and its messages must not stay in the tray.
      void Notifications.dismissAllNotificationsAsync()
    }
  },
  show() {},
  showWaiting() {},
}
