import { URL } from 'whatwg-url-minimum';

// Hermes has no URL. Expo installs this one.
globalThis.URL = URL;

export { default } from './rules';
