type Context = { report: (problem: { node: unknown; message: string }) => void }

// oxlint has no rule that tells `new Date()` from `new Date(ms)`.
const noClock = {
  create: (context: Context): Record<string, (node: unknown) => void> => ({
    ':matches(NewExpression[arguments.length=0], CallExpression)[callee.name="Date"]': (node) =>
      context.report({ node, message: 'This reads the clock. Take the time as an argument.' }),
  }),
}

export default { meta: { name: 'printmarket' }, rules: { 'no-clock': noClock } }
