export * from './price/cheapest.ts'
export { firstJob, nearestOffered, offeredChoices } from './price/closest-job.ts'
export { factsOf, plainName } from './price/labels.ts'
export * from './price/list.ts'
export * from './price/match-job.ts'
export * from './price/pasted/read-pasted-card.ts'
export * from './price/piece.ts'
export * from './price/price-job.ts'
export {
  fitsWithin,
  formatSize,
  lengthIn,
  type LengthUnit,
  lengthUnits,
  nearestSize,
  sizeAsTyped,
  sizeInMm,
  type SizeMm,
  type TypedSize,
} from './price/size.ts'
