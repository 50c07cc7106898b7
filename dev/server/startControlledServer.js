const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');

const { PYTHON_PATH } = require('./environment');

const SCRIPT_PATH = path.join(__dirname, 'controlled_server.py');

/** Starts controlled_server.py, over TLS when `tls` has `certificateFile` and `keyFile`. */
async function startControlledServer({ environment, tls }) {
  const tlsArguments = tls ? ['--tls-cert', tls.certificateFile, '--tls-key', tls.keyFile] : [];
  const child = spawn(PYTHON_PATH, [SCRIPT_PATH, ...tlsArguments], {
    env: environment,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child, 'spawn');
  const replies = readline.createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function readReply() {
    const { value, done } = await replies.next();
    if (done) throw new Error('controlled_server.py exited; its error is on standard error.');
    return JSON.parse(value);
  }

  function sendCommand(...command) {
    child.stdin.write(`${JSON.stringify(command)}\n`);
    return readReply();
  }

  const { port } = await readReply();
  return {
    url: `${tls ? 'https' : 'http'}://127.0.0.1:${port}`,
    setTime: (time) => sendCommand('set_time', new Date(time).toISOString()),
    hashPassword: (password) => sendCommand('hash_password', password),
    issueToken: (userId) => sendCommand('issue_token', userId),
    deleteAllRows: () => sendCommand('delete_all_rows'),

    /** Lets this process exit while the server runs; the server then exits too. */
    unref: () => [child, child.stdin, child.stdout].forEach((handle) => handle.unref()),

    async stop() {
      child.stdin.end();
      await once(child, 'exit');
    },
  };
}

module.exports = { startControlledServer };
