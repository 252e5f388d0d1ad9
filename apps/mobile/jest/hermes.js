// Takes away what Hermes lacks, so that code which would crash on a phone fails here.
const { Platform } = require('react-native')

for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'])
  delete Intl[name]
delete Array.prototype.toSorted
delete globalThis.Temporal
delete globalThis.crypto
if (Platform.OS === 'ios') {
  delete Intl.NumberFormat.prototype.formatToParts
  delete Intl.DateTimeFormat.prototype.formatToParts
}
