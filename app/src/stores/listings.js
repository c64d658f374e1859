export const createListings = () => ({});
