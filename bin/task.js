import { runOnFitNode } from './fit-node.js'

await runOnFitNode(new URL('../scripts/task.ts', import.meta.url))
