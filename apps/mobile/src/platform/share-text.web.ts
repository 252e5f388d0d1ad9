export const shareText: ((text: string) => Promise<unknown>) | null =
  'share' in navigator ? (text) => navigator.share({ text }) : null
