// The backend serves the web app itself.
export const defaultAddress: string | null = location.origin;
