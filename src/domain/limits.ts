// The server enforces the same limits; a test compares them with its OpenAPI document.
export const MAX_CLIENT_NAME_LENGTH = 80;
export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_FAULT_LENGTH = 1000;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_AMOUNT_MINOR = 99_999_999_999;
export const MAX_QUANTITY_MILLI = 99_999_999;
