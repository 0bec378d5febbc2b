/** The phone bundles catch imports that only the web accepts. */
import { exportApp } from './lib/expo.js';

// These bundles are thrown away, and a release build insists on an address.
process.env.EXPO_PUBLIC_API_URL = 'https://salon.example';

exportApp([
  ...['--platform', 'ios', '--platform', 'android'],
  ...['--output-dir', '.expo/phones'],
  // Hermes has no compiler for Linux on Arm.
  '--no-bytecode',
]);
