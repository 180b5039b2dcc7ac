global:
  scrape_interval: 15s
  evaluation_interval: 15s
  external_labels:
    # Where your team reads docs/runbook.md. Each alert links to a section of it.
    runbook: https://git.example/deckle/docs/runbook.md

rule_files: [alerts.yml]

alerting:
  alertmanagers:
    - static_configs: [targets: ['127.0.0.1:9093']]

scrape_configs:
  - job_name: api
    scheme: https
    tls_config: { ca_file: /run/secrets/ca.crt, server_name: deckle.internal }
    dns_sd_configs: [{ names: [api-metrics], type: A, port: 9464 }]
  - job_name: worker
    scheme: https
    tls_config: { ca_file: /run/secrets/ca.crt, server_name: deckle.internal }
    dns_sd_configs: [{ names: [worker-metrics], type: A, port: 9464 }]
