export const projectCalls = {}
