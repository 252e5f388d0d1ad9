import { food } from './food.ts'
import { health } from './health.ts'
import { professions } from './professions.ts'
import { services } from './services.ts'
import { shops } from './shops.ts'

export { occasions } from './occasions.ts'
export const trades = [...food, ...shops, ...health, ...services, ...professions]
