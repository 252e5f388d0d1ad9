import type { ColourName, Mood } from '../brief.ts'

/** The printed line, its Tabler icons, and the names that people call it by, with commas between. */
type Row = [line: string, motifs: string, names: string]

export type Trade = {
  line: string
  names: string
  motifs: string[]
  colours: ColourName[]
  moods: Mood[]
}

/** Trades that suit the same colours and moods. */
export function alike(colours: ColourName[], moods: Mood[], rows: Row[]): Trade[] {
  return rows.map(([line, motifs, names]) => ({
    line,
    names,
    motifs: motifs.split(' '),
    colours,
    moods,
  }))
}
