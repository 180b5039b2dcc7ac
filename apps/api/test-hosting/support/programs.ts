import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';
import { after } from 'node:test';
import { waitUntil } from '../../test/support/clients';

export const SLOW_TIMEOUT_MS = 300_000;

const rootDirectory = mkdtempSync(join(tmpdir(), 'deckle-hosting-'));
const programs = [];
const assignedPorts = new Set();

after(async () => {
  await Promise.all(programs.map((program) => program.stop('SIGKILL')));
  rmSync(rootDirectory, { recursive: true, force: true });
});
process.once('exit', () => programs.forEach((program) => program.stop('SIGKILL')));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

/** The directory is deleted when the test file ends. */
export function createTemporaryDirectory(name) {
  return mkdtempSync(join(rootDirectory, `${name}-`));
}

/** Picks below the ephemeral range, so that no outgoing connection takes the port while its server restarts. */
export async function findFreePort() {
  for (;;) {
    const port = randomInt(20_000, 32_000);
    if (assignedPorts.has(port)) continue;
    assignedPorts.add(port);
    const server = createServer().listen(port, '127.0.0.1');
    if (await once(server, 'listening').catch(() => false)) return once(server.close(), 'close').then(() => port);
  }
}

/** Returns the path of the first of `names` that is on PATH. */
export function findProgram(...names) {
  const candidates = names.flatMap((name) => process.env.PATH.split(delimiter).map((entry) => resolve(entry, name)));
  return (
    candidates.find(existsSync) ??
    assert.fail(`${names[0]} is not on PATH. docs/deployment.md lists the programs that test:hosting needs.`)
  );
}

/** Starts a program with only `environment`, so that it sees none of this machine's credentials or configuration. */
export function startProgram(name, args, { environment = {}, cwd = rootDirectory, input } = {}) {
  const env = { PATH: process.env.PATH, HOME: rootDirectory, TMPDIR: rootDirectory, ...environment };
  const child = spawn(findProgram(name), args, {
    env,
    cwd,
    stdio: [input === undefined ? 'ignore' : 'pipe', 'pipe', 'pipe'],
  });
  const program = {
    pid: child.pid,
    stdout: '',
    /** Standard output and standard error, interleaved. */
    output: '',
    hasExited: false,
    /** Resolves to the exit code or the signal's name. */
    exit: once(child, 'close').then(([code, signal]) => {
      program.hasExited = true;
      return code ?? signal;
    }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return program.exit;
    },
    /** Polls `getValue`, and fails with the program's output if it exits first. */
    waitUntil: (getValue) =>
      waitUntil(
        () => (program.hasExited ? assert.fail(`${name} exited:\n${program.output}`) : getValue()),
        SLOW_TIMEOUT_MS,
      ),
    waitForOutput: (text) => program.waitUntil(() => program.output.includes(text)),
  };
  child.stdin?.end(input);
  child.stdout.on('data', (text) => (program.stdout += text));
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      program.output += text;
      if (process.env.TEST_LOG) process.stderr.write(text);
    });
  }
  programs.push(program);
  return program;
}

/** Runs a program to its end, and asserts its exit code. */
export async function runProgram(name, args, { expectedCodes = [0], ...options } = {}) {
  const program = startProgram(name, args, options);
  await waitUntil(() => program.hasExited, SLOW_TIMEOUT_MS);
  const code = await program.exit;
  assert.ok(expectedCodes.includes(code), `${name} ${args.join(' ')} exited with ${code}\n${program.output}`);
  return program;
}
