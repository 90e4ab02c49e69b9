import { run } from './run';

// Catches imports that only the web accepts. Hermes' compiler does not run on every processor, so no bytecode.
run('npx expo export --platform ios --platform android --no-bytecode --output-dir ../dist/phones', 'app');
