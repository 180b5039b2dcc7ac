import { cpSync, existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT_DIRECTORY } from '../../../../dev/paths';
import { DEPLOY_DIRECTORY } from './deployment';
import { createTemporaryDirectory, runProgram } from './programs';

/** Lays out the files of the image's last stage by following the Dockerfile's own COPY and install lines. */
export async function installProductionBuild() {
  const dockerfile = readFileSync(join(DEPLOY_DIRECTORY, 'Dockerfile'), 'utf8');
  const directory = createTemporaryDirectory('install');
  for (const [, sources, target] of dockerfile.matchAll(/^COPY (.*package\.json.*) (\S+)$/gm)) {
    for (const source of sources.split(' '))
      cpSync(join(ROOT_DIRECTORY, source), join(directory, target, basename(source)));
  }
  // npm needs this machine's registry settings and cache, but not the variables of the script that runs the tests.
  const environment = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_(?!config_(registry|cache)$)/.test(name)),
  );
  const installArgs = /^RUN npm (ci .*--omit=dev.*)$/m.exec(dockerfile)[1].split(' ');
  await runProgram('npm', [...installArgs, '--prefer-offline', '--no-audit', '--no-update-notifier'], {
    cwd: directory,
    environment,
  });
  for (const [, path] of dockerfile.matchAll(/^COPY --from=build \S+ (\S+)$/gm)) {
    const source = join(ROOT_DIRECTORY, path);
    // The clients take minutes to build, so an earlier build is reused.
    if (!existsSync(source)) await runProgram('npm', ['run', 'build'], { cwd: join(source, '..'), environment });
    cpSync(source, join(directory, path), { recursive: true });
  }
  return directory;
}
