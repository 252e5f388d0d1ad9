import type { Command } from 'commander'

export function declarePrintCommands(program: Command): void {
  program
    .command('design')
    .description('make four print-ready concepts from a sentence')
    .requiredOption('--product <id>', 'such as visiting-card, bill-book or banner')
    .requiredOption('--prompt <text>', 'what to print, and how it should look')
    .requiredOption('--out <dir>', 'folder for the PDF, PNG and JSON of each concept')
    .option('--refine <text>', 'a change to make to concept 1')
    .action(async (options) => (await import('../design.ts')).design(options))
}
