import { typedCount } from '@printmarket/contract'
import { z } from 'zod'

export function countBetween(least: number, most: number): z.ZodType<number, string> {
  return typedCount.pipe(z.int().min(least).max(most))
}

/** Reads each group of settings from the same variables, or names every one that is wrong. A blank one is unset. */
export function readEnvironment<Groups extends Record<string, z.ZodType>>(
  groups: Groups,
  variables: NodeJS.ProcessEnv,
): z.output<z.ZodObject<Groups>> {
  const given = Object.fromEntries(
    Object.entries(variables).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()]] : [],
    ),
  )
  const result = z
    .object(groups)
    .safeParse(Object.fromEntries(Object.keys(groups).map((group) => [group, given])))
  if (result.success) return result.data as z.output<z.ZodObject<Groups>>
  const faults = result.error.issues.map(({ path, message }) => `  ${String(path[1])}: ${message}`)
  throw new Error(['These settings are wrong:', ...new Set(faults)].join('\n'))
}

/** For a check across several variables, inside a group's `transform`. */
export function wrongSetting(context: z.RefinementCtx, variable: string, message: string): never {
  context.addIssue({ code: 'custom', path: [variable], message })
  return z.NEVER
}
