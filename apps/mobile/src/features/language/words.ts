export const language = {
  title: 'Language',
  note: 'The Hindi is model-translated, so it may have mistakes.',
  failed: 'That language did not load. Check your connection and try again.',
}
