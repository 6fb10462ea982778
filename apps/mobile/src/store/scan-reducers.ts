export const scanReducers = {};
