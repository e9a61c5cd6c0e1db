export const changeCalls = {}
