export const createEbay = () => ({});
