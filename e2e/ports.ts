export const BUILT_PORT = 43110;
export const DEV_PORT = 43111;
