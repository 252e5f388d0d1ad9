import { v7 } from 'uuid'

/** Ids sort by age, so an id is also a list's order and its cursor. */
export function newId(): string {
  return v7()
}
