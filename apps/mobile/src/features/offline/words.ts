export const offline = {
  title: 'Offline',
  text: 'Showing what is saved on this device',
  newVersion: 'A new version is ready',
  reload: 'Reload',
}
