export * from '../../server/test/fixtures';
export { keychain } from './keychain';
export { renderApp } from './render-app';
export { NOW, api } from './stand-in';
export { press, stored, untilStored } from './steps';
