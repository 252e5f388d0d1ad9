import { globSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { root } from '../folders.ts'

const read = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'))
const workspaces = globSync('{apps,packages}/*/package.json', { cwd: root }).map(read)

/** What a manifest needs from outside, directly or through our other packages, as `name@version`. */
function needsOf({ dependencies }) {
  return Object.entries<string>(dependencies).flatMap(([name, version]) => {
    const ours = workspaces.find((workspace) => workspace.name === name)
    return ours ? needsOf(ours) : `${name}@${version}`
  })
}

test('the installed package depends on exactly what the server does, at the same versions', () => {
  const listed = Object.entries(read('package.json').dependencies).map((entry) => entry.join('@'))
  expect(new Set(listed)).toEqual(new Set(needsOf(read('apps/server/package.json'))))
})
