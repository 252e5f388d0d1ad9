import type { Sharp } from 'sharp'

export type UploadFormat = 'pdf' | 'png' | 'jpeg'
export type UploadProblem = 'empty' | 'wrong_type' | 'heic' | 'locked' | 'damaged' | 'too_complex'

export const PREVIEW_PX = 1600
export const THUMBNAIL_PX = 400

/** A file that opened: its first page as displayed, no larger than a preview. */
export type Opened = { pages: number; aspect: number; firstPage: Sharp }
