export const priceList = {};
