#!/usr/bin/env node
import { existsSync } from 'node:fs'
import { runOnFitNode } from './fit-node.js'

// A checkout runs its sources. The installed package has none, since Node strips no types under node_modules.
const sources = new URL('../scripts/printmarket.ts', import.meta.url)
const bundle = new URL('../dist/printmarket.js', import.meta.url)

await runOnFitNode(existsSync(sources) ? sources : bundle)
