export const documents = {
  failed: 'The file could not be downloaded. Try again.',
  receipt: 'Download receipt',
  summary: 'Download order summary',
  poster: 'Download counter poster',
  posterNeedsPage: 'Make your page public first.',
  kit: {
    title: 'For the press',
    files: { both: 'Print file', front: 'Front', back: 'Back' },
    ticket: 'Job ticket',
    pressSheet: 'Press sheet',
    sheetSize: 'Your sheet size',
    sheets: { '12x18': '12 × 18 in', '13x19': '13 × 19 in', SRA3: 'SRA3' },
    run_one: 'Run {{count, count}} sheet, {{up}} up.',
    run_other: 'Run {{count, count}} sheets, {{up}} up.',
    runFullSize: 'Print {{count, count}} at full size.',
    fullSize: 'It is too large for your sheet, so it comes alone, with crop marks.',
    bothSides: 'Turn the sheet left to right for the back.',
    cutAndStack: 'Numbered {{first}} to {{last}}. Print it once, in order, then cut and stack.',
    part: 'Part {{part}} of {{parts}}',
    previousPart: 'Previous part',
    nextPart: 'Next part',
    fromProof: 'Made from proof {{version}}, which the customer approved.',
    fromArtwork: 'Made from the customer’s artwork, as they saw it.',
    quoted: 'A quoted job has no set size, so its file comes as it was sent, with no press sheet.',
    held: {
      sent: 'The files to print come once the customer approves your proof.',
      changes:
        'The customer asked for changes. The files to print come once they approve a new proof.',
      sample:
        'The customer sent a sample to recreate. The proof that they approve becomes the file to print.',
      noFile:
        'Design it, or get a file from the customer, and send a proof. Once approved, that is the file to print.',
      noProof: 'This went to print without a file or a proof, so it has no press sheet.',
    },
  },
}
