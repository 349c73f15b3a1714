export const CREATE_PACK_TABLES = '';
