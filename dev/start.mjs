import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

import './copyCanvasKit.mjs';

const HEALTH_POLL_INTERVAL_MS = 300;
const apiPort = process.env.API_PORT ?? '8000';
const children = [];
let isStopping = false;

function stopChildren() {
  isStopping = true;
  children.forEach((child) => child.kill());
}

function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  children.push(child);
  child.on('error', (error) =>
    console.error(`Could not run ${command} (${error.code}). See the README's prerequisites.`),
  );
  child.on('close', (exitCode) => {
    if (!isStopping && exitCode !== 0) process.exitCode = 1;
    stopChildren();
  });
}

const isServerHealthy = () =>
  fetch(`http://127.0.0.1:${apiPort}/health`).then(
    (response) => response.ok,
    () => false,
  );

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

startChild('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', '--port', apiPort], {
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo starts second, so that an error of the server, such as an unreachable PostgreSQL, is the last line printed.
do await sleep(HEALTH_POLL_INTERVAL_MS);
while (!isStopping && !(await isServerHealthy()));

if (!isStopping) {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  startChild(process.execPath, [expoCliPath, 'start', 'dev', '--dev-client', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
  });
}
