export * from './active-walk';
export * from './gpx';
export * from './route';
export * from './track-filter';
export * from './walk';
