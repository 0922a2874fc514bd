export const defaultAddress: string | null = null;
