export const designs = {}
