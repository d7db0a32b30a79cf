const { fork } = require('node:child_process');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const { Database } = require('node-sqlite3-wasm');
const { WebSocket } = require('ws');

/** Hands the sandbox what its preset mocks away: a real network, SQLite, and a server. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    const server = fork(require.resolve('./server-process.ts'), { execArgv: ['--import', 'tsx'] });
    const waiting = [];
    server.on('message', ({ id, answer }) => waiting[id](answer));
    const askServer = (name, argument) =>
      new Promise((resolve) => server.send({ id: waiting.push(resolve) - 1, name, argument }));
    this.server = server;
    this.global.outside = { fetch, AbortController, WebSocket, Database, askServer };
  }

  async teardown() {
    this.server?.disconnect();
    await super.teardown();
  }
};
