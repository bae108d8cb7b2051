export * from './api.js';
export * from './clock.js';
export * from './codes.js';
export * from './connection.js';
export * from './forms.js';
export * from './live.js';
export * from './queries.js';
