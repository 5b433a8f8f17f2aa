export const errors = { unknown: 'Что-то пошло не так. Попробуйте ещё раз.' };
