import { join } from 'node:path'

/** Writes the worker that lets an exported web app open with no network. It stores nothing private. */
export async function writeServiceWorker(folder: string): Promise<void> {
  // The launcher loads this file before any package is installed.
  const { generateSW } = await import('workbox-build')
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would skip the fonts, which Expo puts under assets/node_modules.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|health)\b/],
    runtimeCaching: [
      {
        urlPattern: /\/api\/v1\/products\/[^/]+\/picture/,
        handler: 'StaleWhileRevalidate',
        options: { cacheName: 'product-pictures' },
      },
    ],
    importScripts: ['notification-click.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  })
  // Workbox only warns of a file that it left out, and the app would then not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
}
