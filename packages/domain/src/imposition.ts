export const sheetNames = ['12x18', '13x19', 'SRA3'] as const
export type SheetName = (typeof sheetNames)[number]
