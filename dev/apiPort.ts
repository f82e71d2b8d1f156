export const API_PORT = 8000;
