export const swap = {};
