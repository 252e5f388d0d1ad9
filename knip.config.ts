import type { KnipConfig } from 'knip'
import manifest from './package.json' with { type: 'json' }

export default {
  // Debian programs, which the system tests check for before they start.
  ignoreBinaries: ['mount', 'umount', 'unshare', 'pdftoppm', 'zbarimg'],
  workspaces: {
    '.': {
      entry: [
        'scripts/{printmarket,task,lint-plugin,draw-icons,package/printmarket}.ts',
        'e2e/screens/screenshots.ts',
        'faults/main.ts',
        'bench/{main,file-check,press,web}.ts',
      ],
      vitest: { config: ['vitest.config.ts', 'scripts/vitest.config.ts'] },
      playwright: { config: ['e2e/playwright.config.ts'] },
      // The scripts start oxfmt by name. The rest are the server's, listed again for the installed package.
      ignoreDependencies: [
        'oxfmt',
        new RegExp(`^(${Object.keys(manifest.dependencies).join('|')})$`),
      ],
    },
    // A browser test starts this by its path.
    'apps/server': { entry: ['src/testing/gateway-demo.ts'] },
    'packages/print': {
      entry: ['scripts/*.ts'],
      // Fonts are resolved by name at run time, and PDFium's types refer to Emscripten's.
      ignoreDependencies: ['^@expo-google-fonts/', '@types/emscripten'],
    },
    'apps/mobile': {
      entry: ['jest/*.js', 'public/*.js'],
      // burnt's web toasts and Expo's React Compiler setting load these.
      ignoreDependencies: ['sonner', 'babel-plugin-react-compiler'],
    },
  },
} satisfies KnipConfig
