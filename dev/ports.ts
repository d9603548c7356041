export const PREVIEW_PORT = 5173;
export const API_PORT = 8787;
