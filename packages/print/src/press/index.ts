export { imposePdf } from './impose.ts'
export { joinSides } from './join-sides.ts'
