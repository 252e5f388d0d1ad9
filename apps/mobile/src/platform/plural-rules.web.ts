// Every browser has Intl.PluralRules, so the web does without the polyfill.
export {}
