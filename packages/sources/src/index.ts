export * from './model/connection';
export * from './model/ports';
export * from './model/report';
export * from './model/rows';
export * from './model/sink';
