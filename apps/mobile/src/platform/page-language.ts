/** A phone has no page to label. */
export function setPageLanguage(_tag: string): void {}
