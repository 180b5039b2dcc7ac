# Set the SMTP account and both addresses. The on-call address should page someone.
global:
  smtp_smarthost: smtp.example:587
  smtp_from: alerts@deckle.example
  smtp_auth_username: alerts@deckle.example
  smtp_auth_password_file: /run/secrets/alert-smtp-password
  smtp_require_tls: true

route:
  receiver: operations
  group_by: [alertname]
  group_wait: 10s
  repeat_interval: 12h
  routes:
    - { matchers: ['severity = critical'], receiver: on-call, repeat_interval: 1h }

inhibit_rules:
  - { source_matchers: ['alertname = ApiDown'], target_matchers: ['alertname = SiteUnreachable'] }
  - { source_matchers: ['alertname = WorkersDown'], target_matchers: ['alertname = WorkerStalled'] }

receivers:
  - name: on-call
    email_configs: [{ to: on-call@deckle.example, send_resolved: true }]
  - name: operations
    email_configs: [{ to: operations@deckle.example, send_resolved: true }]
