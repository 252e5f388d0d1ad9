import { globSync } from 'node:fs'
import type { OxlintOverride } from 'oxlint'
import { root } from './folders.ts'

/** Which of our own packages each one may import. */
const PACKAGES: Record<string, string[]> = {
  domain: [],
  contract: ['domain'],
  print: ['domain'],
  server: ['domain', 'contract', 'print'],
  mobile: ['domain', 'contract'],
}

/** The server's features, from the ground up. Each may import only those on a lower floor. */
const FLOORS = [
  ['accounts', 'catalogue', 'ledger', 'files', 'payments', 'notifications'],
  ['shops', 'orders', 'artworks', 'subscriptions', 'quotes'],
  ['cart', 'designs', 'chat', 'reviews', 'earnings', 'proofs', 'comparison'],
  ['checkout', 'settlement', 'support', 'downloads', 'deletion', 'documents', 'operator'],
  ['demo'],
]

const IMPURE = 'domain has no I/O, clock or randomness: pass it in.'
const IMPURE_GLOBALS = [
  'Temporal',
  'performance',
  'setTimeout',
  'setInterval',
  'crypto',
  'fetch',
  'WebSocket',
  'XMLHttpRequest',
  'console',
  'process',
  'globalThis',
]

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/src/testing/**']

type Ban = { regex?: string; group?: string[]; message: string; allowTypeImports?: boolean }

const anyOf = (names: string[]) => `(${names.join('|')})`

function packageBans(name: string): Ban[] {
  const others = Object.keys(PACKAGES).filter((other) => other !== name)
  const banned = others.filter((other) => !PACKAGES[name]?.includes(other))
  return [
    {
      regex: `^@printmarket/${anyOf(banned)}(/|$)`,
      message: `${name} may not import ${banned.join(', ')}.`,
    },
    {
      regex: `\\.\\./(apps/|packages/)?${anyOf(others)}/src(/|$)`,
      message: 'Import another package by its name, not by a path.',
    },
    { regex: '\\.\\.?/testing(/|$)', message: 'Only tests may import what is in src/testing.' },
  ]
}

const inside = (feature: string) => [`**/../${feature}/**`, `**/features/${feature}/**`]

function indexBan(features: string[]): Ban {
  return {
    group: features.flatMap((feature) => [...inside(feature), `!**/${feature}/index.ts`]),
    message: 'Import a feature through its index.ts.',
  }
}

function featureBans(feature: string, floor: number): Ban[] {
  const notBelow = FLOORS.slice(floor)
    .flat()
    .filter((other) => other !== feature)
  return [
    {
      group: notBelow.flatMap(inside),
      message: `${feature} may import only features on a lower floor.`,
    },
    indexBan(FLOORS.slice(0, floor).flat()),
  ]
}

/** A later override replaces an earlier one's bans, so each carries those of its package too. */
function within(name: string, folder: string, bans: Ban[] = []): OxlintOverride {
  return {
    files: [`{apps,packages}/${name}/${folder}/**`],
    excludeFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...packageBans(name), ...bans] }] },
  }
}

/** The architecture's import tables as oxlint rules. A server feature without a floor is an error. */
export function importRules(): OxlintOverride[] {
  const unplaced = globSync('*', { cwd: `${root}/apps/server/src/features` }).filter(
    (feature) => !FLOORS.flat().includes(feature),
  )
  if (unplaced.length > 0)
    throw new Error(`Give ${unplaced.join(' and ')} a floor in scripts/import-rules.ts.`)

  return [
    ...Object.keys(PACKAGES).map((name) => within(name, 'src')),
    within('server', 'src', [indexBan(FLOORS.flat())]),
    ...FLOORS.flatMap((features, floor) =>
      features.map((feature) =>
        within('server', `src/features/${feature}`, featureBans(feature, floor)),
      ),
    ),
    within('server', 'src/{platform,adapters}', [
      {
        regex: '\\.\\./features/',
        allowTypeImports: true,
        message: 'platform and adapters import no feature at run time.',
      },
    ]),
    within('mobile', 'src/ui', [
      {
        regex: '(\\.\\.|^@|^~|src)/(features|data)(/|$)',
        message: 'ui knows no feature and no data.',
      },
    ]),
    {
      files: ['packages/domain/src/**'],
      jsPlugins: ['./scripts/lint-plugin.ts'],
      excludeFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-globals': [
          'error',
          ...IMPURE_GLOBALS.map((name) => ({ name, message: IMPURE })),
        ],
        'no-restricted-properties': [
          'error',
          { object: 'Math', property: 'random', message: IMPURE },
          { object: 'Date', property: 'now', message: IMPURE },
        ],
        'printmarket/no-clock': 'error',
      },
    },
  ]
}
