import type { Endpoint } from '../../platform/http/endpoint.ts'
import type { PersonalData } from '../../platform/personal-data.ts'

export const earningEndpoints: Endpoint[] = []
export const earningData: PersonalData = { export: async () => ({}), erase: async () => {} }
