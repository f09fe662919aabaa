import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('server/node_modules')) {
  // Detaches stdin, so that every key press reaches Expo.
  spawnSync('npm run dev --prefix server', {
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
} else {
  console.log('The handover server is off: run `npm ci --prefix server` to enable link sharing.');
}
