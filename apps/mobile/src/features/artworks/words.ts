export const artworks = {}
