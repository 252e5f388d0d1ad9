/** Resolves on the first request to stop. Ctrl-C arrives more than once, and a launcher may just vanish. */
export function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => resolve())
    process.channel?.unref()
  })
}
