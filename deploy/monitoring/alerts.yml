groups:
  - name: deckle
    rules:
      - alert: ApiDown
        expr: absent(up{job="api"} == 1)
        for: 1m
        labels: { severity: critical }
        annotations:
          summary: No API replica is running.
          runbook_url: '{{ $externalLabels.runbook }}#apidown'

      - alert: SiteUnreachable
        expr: max(deckle_public_url_up) == 0
        for: 2m
        labels: { severity: critical }
        annotations:
          summary: The public URL fails its readiness check.
          runbook_url: '{{ $externalLabels.runbook }}#siteunreachable'

      - alert: WorkersDown
        expr: absent(up{job="worker"} == 1)
        for: 2m
        labels: { severity: critical }
        annotations:
          summary: No worker is running.
          runbook_url: '{{ $externalLabels.runbook }}#workersdown'

      - alert: HighErrorRate
        expr: >-
          sum(rate(deckle_http_request_duration_seconds_count{route!~"/health/.*", status=~"5.."}[5m]))
          / sum(rate(deckle_http_request_duration_seconds_count{route!~"/health/.*"}[5m])) > 0.02
        for: 5m
        labels: { severity: critical }
        annotations:
          summary: More than 2% of requests fail.
          runbook_url: '{{ $externalLabels.runbook }}#higherrorrate'

      - alert: HighLatency
        expr: >-
          histogram_quantile(0.95, sum by (le) (
          rate(deckle_http_request_duration_seconds_bucket{route!~"/health/.*", method="GET"}[5m]))) > 1
        for: 10m
        labels: { severity: warning }
        annotations:
          summary: The 95th percentile of reads is above one second.
          runbook_url: '{{ $externalLabels.runbook }}#highlatency'

      - alert: WorkerStalled
        expr: max by (queue) (deckle_due_jobs_max_age_seconds) > 600
        for: 5m
        labels: { severity: critical }
        annotations:
          summary: A job has waited more than ten minutes for a worker.
          runbook_url: '{{ $externalLabels.runbook }}#workerstalled'

      - alert: CardsNearDeadline
        expr: >-
          max(deckle_cards_near_deadline) > 0
          or max(deckle_unfinished_cards_max_age_seconds{status="processing"}) > 20 * 3600
        for: 15m
        labels: { severity: warning }
        annotations:
          summary: Cards are close to the 24-hour target.
          runbook_url: '{{ $externalLabels.runbook }}#cardsneardeadline'

      - alert: SignInFailures
        expr: >-
          sum by (audience) (increase(deckle_sign_in_failures_total{audience="member"}[10m])) > 200
          or sum by (audience) (increase(deckle_sign_in_failures_total{audience="staff"}[10m])) > 20
        labels: { severity: warning }
        annotations:
          summary: Unusually many sign-ins fail.
          runbook_url: '{{ $externalLabels.runbook }}#signinfailures'

      - alert: DecryptionFailures
        expr: sum(increase(deckle_decryption_failures_total[15m])) > 0
        labels: { severity: critical }
        annotations:
          summary: Stored data was altered, or a key is missing.
          runbook_url: '{{ $externalLabels.runbook }}#decryptionfailures'

      - alert: CertificateExpiring
        expr: min by (certificate) (deckle_certificate_expiry_timestamp_seconds) - time() < 10 * 86400
        for: 15m
        labels: { severity: warning }
        annotations:
          summary: A TLS certificate expires within ten days.
          runbook_url: '{{ $externalLabels.runbook }}#certificateexpiring'

      - alert: BackupTooOld
        expr: time() - max(deckle_last_backup_timestamp_seconds) > 13 * 3600
        for: 15m
        labels: { severity: critical }
        annotations:
          summary: No backup has been completed for 13 hours.
          runbook_url: '{{ $externalLabels.runbook }}#backuptooold'
