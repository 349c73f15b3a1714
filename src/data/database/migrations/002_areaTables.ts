export const CREATE_AREA_TABLES = '';
