export * from './browse';
export * from './nearby';
export * from './plans';
export { addStops, removeStop, reorderStops, setStopVisited } from './stops';
