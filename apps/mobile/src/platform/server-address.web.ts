/** The server that served the page, unless the build names another. */
export const serverAddress: string = process.env.EXPO_PUBLIC_API_URL ?? location.origin
