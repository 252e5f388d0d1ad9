import { reportFailure } from './run.ts'
import { launch } from './setup/launch.ts'

await launch(process.argv.slice(2)).catch(reportFailure)
