export { findProof } from './answer-proof.ts'
export { proofData } from './personal-data.ts'
export { proofEndpoints } from './routes.ts'
