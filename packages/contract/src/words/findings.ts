import type { FindingCode } from '@printmarket/domain'

/** What a file check found: what will happen on paper, and what to do. */
export const findings = {
  low_resolution: {
    title: 'Low resolution',
    message:
      'At this size the picture has {{ppi}} pixels per inch, so it will print a little soft. For a sharp print, use one with {{neededPpi}} or more.',
    message_serious:
      'At this size the picture has only {{ppi}} pixels per inch, so it will print blurred. Use the original, not a screenshot or a copy from a chat: it needs {{neededPpi}} or more.',
  },
  wrong_shape: {
    title: 'A different shape',
    message_fit:
      'The file is not the shape of this piece, so {{gap}} of white paper will show on two sides. Fill the piece instead, or use a file of {{size}}.',
    message_fill:
      'The file is not the shape of this piece, so {{gap}} of it will be cut off on two sides. Fit all of it instead, or use a file of {{size}}.',
  },
  no_bleed: {
    title: 'No bleed',
    message:
      'Colour stops right at the cut, so a thin white edge may show. Extend the bleed, or use a file whose background runs {{bleedMm}} mm past each edge.',
  },
  near_edge: {
    title: 'Text near the edge',
    title_cut: 'Text will be cut off',
    message:
      '“{{text}}” lies outside the safe area, where cutting or binding may clip it. Keep text {{safeMm}} mm from that edge.',
    message_cut:
      '“{{text}}” runs past the cut, so some or all of it will be lost. Keep text {{safeMm}} mm inside that edge.',
  },
  font_missing: {
    title: 'Font not included',
    message:
      'The file does not include {{fonts}}, so that text may print in another typeface. Export the PDF again with its fonts embedded.',
    message_elsewhere:
      'The file does not include {{fonts}}, but only pages that will not be printed use it. Embed its fonts before you choose those pages.',
  },
  small_text: {
    title: 'Very small text',
    message:
      '“{{text}}” will print at {{pt}} pt, which is hard to read. Make it {{neededPt}} pt or larger.',
  },
  thin_line: {
    title: 'Very thin lines',
    message:
      'Some lines will print thinner than {{neededPt}} pt, so they may break up or vanish. Make them thicker.',
  },
  page_count: {
    title_fewer: 'Nothing for the back',
    title: 'More pages than sides',
    message_fewer:
      'This is printed on both sides but has one page, so the back will be blank. Add a back, or order one side.',
    message_front:
      'The file has {{pages, count}} pages, and only page {{front}} will be printed. Check that it is the right one.',
    message_both:
      'The file has {{pages, count}} pages, and only pages {{front}} and {{back}} will be printed. Check that they are the right ones.',
  },
  blank_page: {
    title: 'Blank page',
    message:
      'Page {{page}} has nothing on it, so that side will be plain paper. Choose another page or file, unless you meant that.',
  },
  rgb_colour: {
    title: 'Screen colours',
    message:
      'The file uses screen (RGB) colours, and bright ones print duller. The preview shows by how much. For exact colours, export in CMYK.',
  },
} satisfies Record<FindingCode, object>
