export const offline = {
  title: 'ऑफ़लाइन',
  text: 'इस डिवाइस पर सेव जानकारी दिख रही है',
  newVersion: 'नया वर्ज़न आ गया है',
  reload: 'रीलोड करें',
}
