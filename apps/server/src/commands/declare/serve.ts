import type { Command } from 'commander'

type Options = { web?: string; check?: boolean; data?: string; databaseUrl?: string }

export function declareServe(program: Command): void {
  program
    .command('serve')
    .description('run the production server, set up by environment variables')
    .option('--check', 'check the settings, and open nothing')
    .option('--web <dir>', 'the exported web app to serve')
    .option('--data <dir>', 'in place of DATA_DIR')
    .option('--database-url <url>', 'in place of DATABASE_URL')
    .action(async ({ web, check, data, databaseUrl }: Options) => {
      const { readServeSettings } = await import('../serve-settings.ts')
      const settings = readServeSettings({
        ...process.env,
        ...(data && { DATA_DIR: data }),
        ...(databaseUrl && { DATABASE_URL: databaseUrl }),
      })
      if (check) console.error('The settings are in order.')
      else await (await import('../serve.ts')).serve(settings, web)
    })
}
