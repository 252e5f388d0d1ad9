export * from './uploads/index.ts'
