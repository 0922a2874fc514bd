export * from './model/catalogue';
export * from './model/database';
export * from './model/library';
export * from './model/userData';
