export * from './actions';
export * from './dropResponses';
export * from './faults';
export { launchApp, launchOnTab } from './launchApp';
export * from './responses';
export * from './screens';
export * from './setUpServer';
export * from './team';
