const { spawn } = require('node:child_process');
const path = require('node:path');

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const EXPO_CLI = require.resolve('expo/bin/cli');

function startExpoServer(args, stdio) {
  return spawn(process.execPath, [EXPO_CLI, 'start', ...args], {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio,
  });
}

const previewServer = startExpoServer(
  ['dev', '--port', PREVIEW_PORT],
  ['ignore', 'pipe', 'inherit'],
);
// The phone server inherits the terminal, which it needs for its QR code and key commands.
const phoneServer = startExpoServer([], 'inherit');
const servers = [previewServer, phoneServer];

function stopServers() {
  servers.forEach((server) => server.kill());
}

previewServer.stdout.on('data', (output) => {
  const isReady = output.includes('Waiting on');
  process.stdout.write(
    isReady ? `\n  Browser preview: http://localhost:${PREVIEW_PORT}\n\n` : output,
  );
});

for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);
