export { notificationData } from './devices.ts'
export { notify, SEND_PUSHES } from './notify.ts'
export { notificationEndpoints } from './routes.ts'
export { sendPushes } from './send-pushes.ts'
