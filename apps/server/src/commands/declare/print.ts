import type { Command } from 'commander'

export function declarePrintCommands(program: Command): void {
  program
    .command('design')
    .description('make four print-ready concepts from a sentence')
    .requiredOption('--product <id>', 'such as visiting-card, bill-book or banner')
    .requiredOption('--prompt <text>', 'what to print, and how it should look')
    .requiredOption('--out <dir>', 'folder for the PDF, PNG and JSON of each concept')
    .option('--refine <text>', 'a change to make to concept 1')
    .action(async (options) => (await import('../print/design.ts')).design(options))

  program
    .command('preflight')
    .description('check how a PDF, PNG or JPG will print')
    .argument('<file>')
    .requiredOption('--product <id>', 'such as visiting-card, flyer or banner')
    .option('--size <size>', 'such as 90x53, A4 or 8x4ft (default: the product’s usual size)')
    .option('--sides <count>', '1 or 2 (default: the product’s usual)')
    .option('--json', 'print the result, or the refusal, as JSON')
    .action(async (file, options) =>
      (await import('../print/preflight.ts')).preflight(file, options),
    )

  program
    .command('impose')
    .description('lay a PDF, PNG or JPG out on a press sheet, and say how many sheets to run')
    .argument('<file>')
    .requiredOption('--product <id>', 'such as visiting-card, bill-book or banner')
    .requiredOption('--qty <count>', 'how many pieces, or books')
    .requiredOption('--out <file>', 'the PDF to write')
    .option('--sheet <size>', '12x18, 13x19 or SRA3', '12x18')
    .option('--size <size>', 'such as 90x53, A4 or 8x4ft (default: the product’s usual size)')
    .option('--sides <count>', '1 or 2 (default: 2 if the file has a second page)')
    .option(
      '--first-number <number>',
      'the first serial number, or none (default: 1 for a bill book)',
    )
    .option('--sets <count>', 'numbers in each bill book')
    .option('--copies <count>', 'leaves that share a number, 2 for a duplicate book')
    .action(async (file, options) => (await import('../print/impose.ts')).impose(file, options))
}
