export { fillField, openTab, press, setPickerValue, signIn, submitSignIn } from './actions';
export { START_TIME } from './clock';
export { createTestServices } from './createTestServices';
export { launchApp } from './launchApp';
export { setUpServer, setUpStubServer } from './setUpServer';
