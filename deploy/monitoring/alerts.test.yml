# In each test the alert is silent after 20 minutes, and fires after 60.
rule_files: [alerts.yml]
evaluation_interval: 1m

tests:
  - name: 'ApiDown: one replica is enough'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: up{job="api", instance="a"}
        values: 0+0x60
      - series: up{job="api", instance="b"}
        values: 1+0x20 0+0x39
    alert_rule_test:
      - { alertname: ApiDown, eval_time: 20m, exp_alerts: [] }
      - alertname: ApiDown
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: No API replica is running.
              runbook_url: runbook.md#apidown

  - name: 'SiteUnreachable: one successful probe is enough'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: deckle_public_url_up{instance="a"}
        values: 0+0x60
      - series: deckle_public_url_up{instance="b"}
        values: 1+0x20 0+0x39
    alert_rule_test:
      - { alertname: SiteUnreachable, eval_time: 20m, exp_alerts: [] }
      - alertname: SiteUnreachable
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: The public URL fails its readiness check.
              runbook_url: runbook.md#siteunreachable

  - name: 'WorkersDown: a target that disappears counts as down'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: up{job="worker", instance="a"}
        values: 1+0x20 stale
    alert_rule_test:
      - { alertname: WorkersDown, eval_time: 20m, exp_alerts: [] }
      - alertname: WorkersDown
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: No worker is running.
              runbook_url: runbook.md#workersdown

  - name: 'HighErrorRate: failed health checks do not count'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: deckle_http_request_duration_seconds_count{route="/cards", status="200"}
        values: 0+100x60
      - series: deckle_http_request_duration_seconds_count{route="/cards", status="500"}
        values: 0+1x20 25+5x39
      - series: deckle_http_request_duration_seconds_count{route="/health/ready", status="503"}
        values: 0+60x60
    alert_rule_test:
      - { alertname: HighErrorRate, eval_time: 20m, exp_alerts: [] }
      - alertname: HighErrorRate
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: More than 2% of requests fail.
              runbook_url: runbook.md#higherrorrate

  - name: 'HighLatency: a fifth of the reads become slow'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: deckle_http_request_duration_seconds_bucket{method="GET", route="/cards", le="1"}
        values: 0+100x20 2080+80x39
      - series: deckle_http_request_duration_seconds_bucket{method="GET", route="/cards", le="2.5"}
        values: 0+100x60
      - series: deckle_http_request_duration_seconds_bucket{method="GET", route="/cards", le="+Inf"}
        values: 0+100x60
    alert_rule_test:
      - { alertname: HighLatency, eval_time: 20m, exp_alerts: [] }
      - alertname: HighLatency
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: warning }
            exp_annotations:
              summary: The 95th percentile of reads is above one second.
              runbook_url: runbook.md#highlatency

  - name: 'WorkerStalled: it names the queue'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: deckle_due_jobs_max_age_seconds{queue="recognition"}
        values: 30+0x20 90+60x39
      - series: deckle_due_jobs_max_age_seconds{queue="default"}
        values: 0+0x60
    alert_rule_test:
      - { alertname: WorkerStalled, eval_time: 20m, exp_alerts: [] }
      - alertname: WorkerStalled
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: critical, queue: recognition }
            exp_annotations:
              summary: A job has waited more than ten minutes for a worker.
              runbook_url: runbook.md#workerstalled

  - name: 'CardsNearDeadline: the retry of an old card does not count'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: deckle_cards_near_deadline
        values: 0+0x20 3+0x39
      - series: deckle_unfinished_cards_max_age_seconds{status="processing"}
        values: 0+0x19 900000 0+0x39
    alert_rule_test:
      - { alertname: CardsNearDeadline, eval_time: 20m, exp_alerts: [] }
      - alertname: CardsNearDeadline
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: warning }
            exp_annotations:
              summary: Cards are close to the 24-hour target.
              runbook_url: runbook.md#cardsneardeadline

  - name: 'SignInFailures: staff have the lower threshold'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: deckle_sign_in_failures_total{audience="member"}
        values: 0+5x60
      - series: deckle_sign_in_failures_total{audience="staff"}
        values: 0+0x20 5+5x39
    alert_rule_test:
      - { alertname: SignInFailures, eval_time: 20m, exp_alerts: [] }
      - alertname: SignInFailures
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: warning, audience: staff }
            exp_annotations:
              summary: Unusually many sign-ins fail.
              runbook_url: runbook.md#signinfailures

  - name: 'DecryptionFailures: one failure is enough'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: deckle_decryption_failures_total
        values: 0+0x55 1+0x4
    alert_rule_test:
      - { alertname: DecryptionFailures, eval_time: 20m, exp_alerts: [] }
      - alertname: DecryptionFailures
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: Stored data was altered, or a key is missing.
              runbook_url: runbook.md#decryptionfailures

  - name: 'CertificateExpiring: it names the certificate'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: deckle_certificate_expiry_timestamp_seconds{certificate="public"}
        values: 865800+0x60
      - series: deckle_certificate_expiry_timestamp_seconds{certificate="internal"}
        values: 9000000+0x60
    alert_rule_test:
      - { alertname: CertificateExpiring, eval_time: 20m, exp_alerts: [] }
      - alertname: CertificateExpiring
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: warning, certificate: public }
            exp_annotations:
              summary: A TLS certificate expires within ten days.
              runbook_url: runbook.md#certificateexpiring

  - name: 'BackupTooOld: the last backup passes 13 hours'
    interval: 1m
    external_labels: { runbook: runbook.md }
    input_series:
      - series: deckle_last_backup_timestamp_seconds
        values: -45000+0x60
    alert_rule_test:
      - { alertname: BackupTooOld, eval_time: 20m, exp_alerts: [] }
      - alertname: BackupTooOld
        eval_time: 60m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: No backup has been completed for 13 hours.
              runbook_url: runbook.md#backuptooold
