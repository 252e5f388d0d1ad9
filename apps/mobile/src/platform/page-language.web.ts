/** Screen readers choose their voice by this, and browsers whether to offer a translation. */
export function setPageLanguage(tag: string): void {
  document.documentElement.lang = tag
}
