export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8081);
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const PAGE_URL = `${SERVER_URL}/e2e.html`;
