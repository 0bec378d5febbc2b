/** The phone bundles catch imports that only the web accepts. */
import { exportApp } from './lib/expo.js';

exportApp([
  ...['--platform', 'ios', '--platform', 'android'],
  ...['--output-dir', '.expo/phones'],
  // Hermes has no compiler for Linux on Arm.
  '--no-bytecode',
]);
