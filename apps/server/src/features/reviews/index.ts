import type { Endpoint } from '../../platform/http/endpoint.ts'
import type { PersonalData } from '../../platform/personal-data.ts'

export const reviewEndpoints: Endpoint[] = []
export const reviewData: PersonalData = { export: async () => ({}), erase: async () => {} }
