import { existsSync, globSync } from 'node:fs'
import { delimiter, join } from 'node:path'

type Source = {
  debian?: string
  conda?: string
  setting?: string
  otherNames?: string[]
  otherFolders?: string[]
}

const postgresql = { debian: 'postgresql', otherFolders: ['/usr/lib/postgresql/*/bin'] }

const sources = {
  chromium: {
    debian: 'chromium',
    setting: 'CHROMIUM_PATH',
    otherNames: ['chromium-browser', 'google-chrome'],
  },
  initdb: postgresql,
  pg_ctl: postgresql,
  pg_dump: postgresql,
  psql: postgresql,
  qpdf: { debian: 'qpdf' },
  pdfinfo: { debian: 'poppler-utils' },
  pdftoppm: { debian: 'poppler-utils' },
  pdftotext: { debian: 'poppler-utils' },
  gs: { debian: 'ghostscript' },
  zbarimg: { debian: 'zbar-tools' },
  weed: { conda: 'seaweedfs', setting: 'WEED_PATH' },
} satisfies Record<string, Source>

export type Program = keyof typeof sources

function find(program: Program): string | undefined {
  const { setting, otherNames = [], otherFolders = [] }: Source = sources[program]
  const chosen = setting && process.env[setting]
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...globSync(otherFolders).sort().reverse(),
  ]
  const candidates = chosen
    ? [chosen]
    : [program, ...otherNames].flatMap((name) => folders.map((folder) => join(folder, name)))
  return candidates.find((path) => existsSync(path))
}

function missingError(programs: Program[]): Error {
  const missing = programs.map((name): Source & { name: string } => ({ name, ...sources[name] }))
  const packages = [...new Set(missing.flatMap(({ debian }) => debian ?? []))].join(' ')
  return new Error(
    [
      `These programs are missing: ${programs.join(', ')}.`,
      ...(packages ? [`On Debian or Ubuntu: sudo apt-get install ${packages}`] : []),
      ...missing.flatMap(({ conda }) =>
        conda ? `From conda-forge: micromamba create -p DIR -c conda-forge ${conda}` : [],
      ),
      ...missing.flatMap(({ name, setting }) =>
        setting ? `For a ${name} that is not on PATH, set ${setting} to its full path.` : [],
      ),
    ].join('\n'),
  )
}

/** Names every missing program at once. */
export function requirePrograms(programs: Program[]): void {
  const missing = programs.filter((program) => !find(program))
  if (missing.length > 0) throw missingError(missing)
}

export function pathOf(program: Program): string {
  const path = find(program)
  if (!path) throw missingError([program])
  return path
}
