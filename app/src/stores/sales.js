export const createSales = () => ({});
