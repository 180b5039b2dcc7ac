import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { parse, stringify } from 'yaml';
import { ROOT_DIRECTORY } from '../../../dev/paths';
import { createMember } from '../test/support/clients';
import { DEPLOY_DIRECTORY, startDeployment } from './support/deployment';
import { createTemporaryDirectory, findFreePort, findProgram, runProgram, startProgram } from './support/programs';
import { SMTP_PASSWORD } from './support/smtpServer';

const getMonitoringPath = (name) => join(DEPLOY_DIRECTORY, 'monitoring', name);
const readConfiguration = (name) => parse(readFileSync(getMonitoringPath(name), 'utf8'));
const RULES = readConfiguration('alerts.yml').groups.flatMap(({ rules }) => rules);

const deployment = await startDeployment();
const directory = createTemporaryDirectory('monitoring');

function writeFile(name, content) {
  writeFileSync(join(directory, name), content);
  return join(directory, name);
}

/** Runs the shipped configuration, with the test's SMTP server. */
async function startAlertmanager() {
  const address = `127.0.0.1:${await findFreePort()}`;
  const configuration = readConfiguration('alertmanager.yml');
  configuration.global.smtp_smarthost = `localhost:${deployment.smtp.port}`;
  configuration.global.smtp_auth_password_file = writeFile('password', SMTP_PASSWORD);
  const args = [
    `--config.file=${writeFile('alertmanager.yml', stringify(configuration))}`,
    `--storage.path=${join(directory, 'alertmanager')}`,
    `--web.listen-address=${address}`,
    '--cluster.listen-address=',
  ];
  const environment = { SSL_CERT_FILE: deployment.authority.certFile };
  await startProgram(findProgram('alertmanager', 'prometheus-alertmanager'), args, { environment }).waitForOutput(
    'Listening on',
  );
  return address;
}

/** Runs the shipped configuration and rules, with fixed targets in place of DNS discovery. */
async function startPrometheus(alertmanagerAddress) {
  const address = `127.0.0.1:${await findFreePort()}`;
  const configuration = readConfiguration('prometheus.yml');
  Object.assign(configuration.global, { scrape_interval: '6s', evaluation_interval: '2s' });
  configuration.rule_files = configuration.rule_files.map(getMonitoringPath);
  configuration.alerting.alertmanagers = [{ static_configs: [{ targets: [alertmanagerAddress] }] }];
  for (const job of configuration.scrape_configs) {
    delete job.dns_sd_configs;
    job.static_configs = [
      { targets: deployment[`${job.job_name}s`].map(({ metricsPort }) => `127.0.0.1:${metricsPort}`) },
    ];
    job.tls_config.ca_file = deployment.authority.certFile;
  }
  const program = startProgram('prometheus', [
    `--config.file=${writeFile('prometheus.yml', stringify(configuration))}`,
    `--storage.tsdb.path=${join(directory, 'prometheus')}`,
    `--web.listen-address=${address}`,
  ]);
  await program.waitForOutput('Server is ready');
  return {
    waitUntil: program.waitUntil,
    async runQuery(query) {
      const { data, error } = await (
        await fetch(`http://${address}/api/v1/query?${new URLSearchParams({ query })}`)
      ).json();
      assert.ifError(error);
      return data.result;
    },
  };
}

const prometheus = await startPrometheus(await startAlertmanager());

test('every alert passes its promtool test and links to a section of the runbook', async () => {
  await runProgram('promtool', ['test', 'rules', getMonitoringPath('alerts.test.yml')]);
  const checks = readConfiguration('alerts.test.yml').tests.flatMap((ruleTest) => ruleTest.alert_rule_test);
  const runbook = readFileSync(join(ROOT_DIRECTORY, 'docs/runbook.md'), 'utf8');
  for (const { alert, annotations } of RULES) {
    assert.ok(
      checks.some((check) => check.alertname === alert && check.exp_alerts.length > 0),
      alert,
    );
    assert.ok(annotations.runbook_url.endsWith(`#${alert.toLowerCase()}`), alert);
    assert.ok(runbook.includes(`\n### ${alert}\n`), alert);
  }
});

test('the running service has every metric that an alert reads, and data for every dashboard panel', async () => {
  await createMember(deployment);
  const queries = [
    'count(up == 1) == 4',
    'min(deckle_public_url_up) == 1',
    'count(count by (certificate) (deckle_certificate_expiry_timestamp_seconds > time())) == 2',
    ...RULES.flatMap(({ expr }) => expr.match(/deckle_\w+/g) ?? []),
    ...readConfiguration('dashboard.json').panels.flatMap(({ targets }) => targets.map(({ expr }) => expr)),
  ];
  for (const query of queries) {
    await assert.doesNotReject(
      prometheus.waitUntil(async () => (await prometheus.runQuery(query)).length > 0),
      query,
    );
  }
});

test('stopping the API makes Alertmanager mail the on-call address', async () => {
  const findAlertMail = () => deployment.mails.find(({ subject }) => /FIRING.*ApiDown/.test(subject));
  await prometheus.waitUntil(async () => (await prometheus.runQuery('ALERTS{alertname="ApiDown"}')).length === 0);
  assert.equal(findAlertMail(), undefined);
  await Promise.all(deployment.apis.map(({ program }) => program.stop('SIGKILL')));
  const mail = await prometheus.waitUntil(findAlertMail);
  assert.equal(mail.to, 'on-call@deckle.example');
  assert.match(mail.html, /https:\/\/\S+\/runbook\.md#apidown/);
});
