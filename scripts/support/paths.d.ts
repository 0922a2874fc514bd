export const ROOT: string;
export const COMMAND_DIR: string;
export const WEB_DIR: string;
