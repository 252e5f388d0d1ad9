/** Motifs of occasions at which the ornament of a Hindu festival would be out of place. */
export const OTHER_FAITHS = /mosque|moon|church|christmas|^cross/
