export const orderCard = {};
