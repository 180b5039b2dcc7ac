# Deckle on a cluster. See docs/deployment.md for the Secrets that it expects.
apiVersion: kustomize.config.k8s.io/v1beta1
kind: Kustomization
namespace: deckle

images:
  - { name: deckle, newName: registry.example/deckle, newTag: 1.0.0 }

resources:
  - kubernetes/namespace.yaml
  - kubernetes/edge.yaml
  - kubernetes/api.yaml
  - kubernetes/worker.yaml
  - kubernetes/jobs.yaml
  - kubernetes/monitoring.yaml
  - kubernetes/network-policies.yaml

patches:
  - { path: kubernetes/deployment-defaults.yaml, target: { kind: Deployment } }

configMapGenerator:
  - name: settings
    envs: [settings.env]
    literals:
      - NODE_EXTRA_CA_CERTS=/run/secrets/ca.crt
      - DATABASE_URL_FILE=/run/secrets/database-url
      - ENCRYPTION_KEYS_FILE=/run/secrets/encryption-keys
      - S3_SECRET_ACCESS_KEY_FILE=/run/secrets/s3-secret
      - BACKUP_S3_SECRET_ACCESS_KEY_FILE=/run/secrets/backup-s3-secret
      - SMTP_URL_FILE=/run/secrets/smtp-url
      - TLS_CERT_FILE=/run/secrets/tls.crt
      - TLS_KEY_FILE=/run/secrets/tls.key
  - name: caddy
    files: [Caddyfile]
  - name: monitoring
    files: [monitoring/prometheus.yml, monitoring/alerts.yml, monitoring/alertmanager.yml]
