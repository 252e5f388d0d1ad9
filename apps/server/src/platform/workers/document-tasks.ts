export const documentTasks = {}
