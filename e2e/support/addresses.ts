export const API_PORT = Number(process.env.E2E_API_PORT ?? 8010);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8091);
export const API_BASE_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_BASE_URL = `http://127.0.0.1:${APP_PORT}`;
