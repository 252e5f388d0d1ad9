#!/usr/bin/env node
import { runOnFitNode } from './fit-node.js'

await runOnFitNode(new URL('../scripts/printmarket.ts', import.meta.url))
