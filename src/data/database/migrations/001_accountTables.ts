export const CREATE_ACCOUNT_TABLES = '';
