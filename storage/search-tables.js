export const SEARCH_TABLES_V1 = '';
