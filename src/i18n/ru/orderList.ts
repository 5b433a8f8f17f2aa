export const orderList = {};
