// E2E_PORT lets two checkouts run their browser tests at once.
export const BUILT_PORT = Number(process.env.E2E_PORT ?? 43110);
export const DEV_PORT = BUILT_PORT + 1;
