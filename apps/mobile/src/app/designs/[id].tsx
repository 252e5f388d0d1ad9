export { ConceptScreen as default } from '@/features/designs/concept-screen'
