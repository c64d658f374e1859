export const createStockFiles = () => ({});
