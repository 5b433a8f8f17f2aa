export const errors = { unknown: 'Something went wrong. Try again.' };
