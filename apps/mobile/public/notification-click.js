// Runs in the service worker. A phone's browser gives a tap on a notification to it, and not to the page.

async function follow({ path, target }) {
  const [page] = await self.clients.matchAll({ type: 'window' })
  if (!page) return self.clients.openWindow(path)
  // The page moves by itself, since loading the address afresh would lose what is typed there.
  page.postMessage({ type: 'notification-click', target }, [])
  return page.focus()
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(follow(event.notification.data))
})
