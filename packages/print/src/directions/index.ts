import { bazaarSignboard } from './bazaar-signboard.ts'
import { boldType } from './bold-type.ts'
import { centredMonogram } from './centred-monogram.ts'
import { darkFoil } from './dark-foil.ts'
import { diagonal } from './diagonal.ts'
import { editorialSerif } from './editorial-serif.ts'
import { jaaliWindow } from './jaali-window.ts'
import { marigoldToran } from './marigold-toran.ts'
import { paisleyBorder } from './paisley-border.ts'
import { patternField } from './pattern-field.ts'
import { rangoli } from './rangoli.ts'
import { silkLines } from './silk-lines.ts'
import { softArcs } from './soft-arcs.ts'
import { splitPanel } from './split-panel.ts'
import { sunburstBadge } from './sunburst-badge.ts'
import { swissGrid } from './swiss-grid.ts'

export const directions = {
  'swiss-grid': swissGrid,
  'centred-monogram': centredMonogram,
  'split-panel': splitPanel,
  'bold-type': boldType,
  diagonal,
  'jaali-window': jaaliWindow,
  rangoli,
  'paisley-border': paisleyBorder,
  'pattern-field': patternField,
  'dark-foil': darkFoil,
  'sunburst-badge': sunburstBadge,
  'soft-arcs': softArcs,
  'bazaar-signboard': bazaarSignboard,
  'editorial-serif': editorialSerif,
  'marigold-toran': marigoldToran,
  'silk-lines': silkLines,
}

export type DirectionId = keyof typeof directions
