export type Imposed = { pdf: Uint8Array }
