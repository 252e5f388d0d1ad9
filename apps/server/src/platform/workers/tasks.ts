import { productPicture, renderPdf } from '@printmarket/print'
import { drawConcept, generateConcepts, refineConcept } from './design-tasks.ts'
import { documentTasks } from './document-tasks.ts'
import { uploadTasks } from './upload-tasks.ts'

/** Work that is heavy, or that reads a stranger's bytes, and so never runs in the server's process. */
export const tasks = {
  ...uploadTasks,
  ...documentTasks,
  productPicture,
  generateConcepts,
  refineConcept,
  drawConcept,
  renderPdf,
}

export type Tasks = typeof tasks
