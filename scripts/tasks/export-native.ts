import { appFolder } from '../folders.ts'
import { run } from '../run.ts'
import { chooseSteps, runSteps } from './steps.ts'

const bundle = (platform: string) => () =>
  run('expo', ['export', '--platform', platform, '--output-dir', `dist/${platform}`], {
    cwd: appFolder,
  })

/** Bundling for the phones catches imports that only the web accepts. It needs no platform SDK. */
export async function exportNative(names: string[]): Promise<void> {
  await runSteps(chooseSteps({ android: bundle('android'), ios: bundle('ios') }, names))
}
