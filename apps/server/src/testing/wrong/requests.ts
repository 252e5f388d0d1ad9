import { hash, randomUUID } from 'node:crypto'
import { pathOf, type Route } from '@printmarket/contract'
import { z } from 'zod'
import type { RawRequest } from '../client.ts'
import * as wrong from './values.ts'
import type { Schema } from './values.ts'

const HEADERS_A_ROUTE = 5
const HOLE = '<hole>'

/** A request as it goes on the wire. */
type Wire = { path: string; headers?: Record<string, string>; body?: string | Buffer }

/** One way to spoil a route's valid request. */
type Spoil = (valid: RawRequest) => Wire

type Field = { schema: Schema; put: (whole: unknown, value: unknown) => unknown }

const schemaOf = (type: z.ZodType): Schema =>
  z.toJSONSchema(type, { io: 'input', unrepresentable: 'any' })
const asSchema = (part: unknown): Schema =>
  typeof part === 'object' && part ? (part as Schema) : {}
const branchesOf = (schema: Schema): Schema[] =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(branchesOf).filter(({ type }) => type !== 'null') ?? [
    schema,
  ]

/** The least that a schema asks for, so that a wrong value in an optional part has right ones beside it. */
function sampleOf(given: Schema): unknown {
  const [schema = {}] = branchesOf(given)
  const { type, required = [], properties = {}, items, minimum = 1, maximum = Infinity } = schema
  if (type === 'object')
    return Object.fromEntries(required.map((name) => [name, sampleOf(asSchema(properties[name]))]))
  if (type === 'array') return Array(schema.minItems ?? 0).fill(sampleOf(asSchema(items)))
  if (type === 'integer' || type === 'number') return Math.min(Math.max(minimum, 1), maximum)
  if (type === 'boolean') return true
  return schema.const ?? schema.enum?.[0] ?? (schema.format === 'uuid' ? randomUUID() : 'a')
}

/** Every place inside a schema, however deep, with a way to put a value there. */
function fieldsIn(given: Schema): Field[] {
  return branchesOf(given).flatMap((outer) => {
    const children = Object.entries({
      ...outer.properties,
      ...(outer.items && { 0: outer.items }),
      ...(outer.propertyNames && { a: outer.additionalProperties }),
    })
    return children.flatMap(([name, child]): Field[] => {
      const schema = asSchema(child)
      const filled = (whole: unknown): Record<string, unknown> =>
        Object.assign(sampleOf(outer) as Record<string, unknown>, whole)
      const put: Field['put'] = (whole, value) => Object.assign(filled(whole), { [name]: value })
      const inner = fieldsIn(schema).map((field): Field => ({
        schema: field.schema,
        put: (whole, value) => put(whole, field.put(filled(whole)[name], value)),
      }))
      return [{ schema: branchesOf(schema)[0] ?? {}, put }, ...inner]
    })
  })
}

function wireOf(route: Route, { body, ...target }: RawRequest): Wire {
  return { path: pathOf(route, target), body: JSON.stringify(body) }
}

function bodySpoils(route: Route, type: z.ZodType): Spoil[] {
  const inFields = fieldsIn(schemaOf(type)).flatMap(({ schema, put }) =>
    wrong
      .wrongValuesFor(schema, sampleOf(asSchema(schema.items)))
      .map((text): Spoil => (valid) => ({
        path: pathOf(route, valid),
        body: JSON.stringify(put(valid.body, HOLE)).replace(`"${HOLE}"`, () => text),
      })),
  )
  const whole = wrong.wrongBodies.map((body): Spoil => (valid) => ({
    path: pathOf(route, valid),
    body,
  }))
  return [...inFields, ...whole]
}

function querySpoils(route: Route, type: z.ZodType): Spoil[] {
  const { properties = {} } = schemaOf(type)
  // A place needs both of its numbers.
  const beside = 'lat' in properties ? { lat: 21, lng: 79 } : {}
  return Object.entries(properties).flatMap(([name, schema]) =>
    [
      ...wrong.wrongInAddresses,
      ...(name === 'cursor' ? wrong.wrongCursors : []),
      ...(asSchema(schema).enum ?? []).map(String),
      `1&${name}=2`,
    ].map((text): Spoil => (valid) => {
      const query = { ...beside, ...valid.query, [name]: 'HOLE' }
      return { path: pathOf(route, { ...valid, query }).replace('HOLE', () => text) }
    }),
  )
}

function idSpoil(route: Route, text: string): Spoil {
  return (valid) => {
    const wire = wireOf(route, { ...valid, id: 'HOLE' })
    return { ...wire, path: wire.path.replace('HOLE', () => text) }
  }
}

function uploadSpoil(route: Route, name: string, file: Buffer): Spoil {
  const head = `--b\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`
  return (valid) => ({
    path: pathOf(route, valid),
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
    body: Buffer.concat([Buffer.from(head), file, Buffer.from('\r\n--b--\r\n')]),
  })
}

/** Each wrong value in each place that a route declares. Any route takes any header, so those go by a fixed lot. */
export function spoilsOf(route: Route, file: Buffer): Spoil[] {
  const headers = wrong.wrongHeaders.flatMap(([name, values]) =>
    values.map((value) => ({ [name]: value })),
  )
  const lot = (header: object): string =>
    hash('sha1', JSON.stringify([route.path, route.method, header]))
  const drawn = [
    ...headers.sort((a, b) => lot(a).localeCompare(lot(b))).slice(0, HEADERS_A_ROUTE),
    ...(route.idempotent ? wrong.wrongKeys.map((key) => ({ 'idempotency-key': key })) : []),
  ]
  return [
    ...(route.body ? bodySpoils(route, route.body) : []),
    ...(route.query ? querySpoils(route, route.query) : []),
    ...(route.path.includes(':id') ? wrong.wrongInAddresses.map((id) => idSpoil(route, id)) : []),
    ...(route.upload ? wrong.wrongFileNames.map((name) => uploadSpoil(route, name, file)) : []),
    ...drawn.map((header): Spoil => (valid) => ({ ...wireOf(route, valid), headers: header })),
  ]
}
