export type OpeningHours = unknown
