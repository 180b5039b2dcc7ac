# Deckle on one machine. See docs/deployment.md for the files in secrets/.
name: deckle

x-hardened: &hardened
  read_only: true
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  restart: unless-stopped
  logging: { driver: local }

x-environment: &environment
  NODE_EXTRA_CA_CERTS: /run/secrets/ca.crt
  DATABASE_URL_FILE: /run/secrets/database-url
  ENCRYPTION_KEYS_FILE: /run/secrets/encryption-keys
  S3_SECRET_ACCESS_KEY_FILE: /run/secrets/s3-secret
  BACKUP_S3_SECRET_ACCESS_KEY_FILE: /run/secrets/backup-s3-secret
  SMTP_URL_FILE: /run/secrets/smtp-url
  TLS_CERT_FILE: /run/secrets/internal.crt
  TLS_KEY_FILE: /run/secrets/internal.key

x-deckle: &deckle
  <<: *hardened
  build: { context: .., dockerfile: deploy/Dockerfile, args: [EXPO_PUBLIC_SENTRY_DSN] }
  init: true
  tmpfs: [/tmp]
  env_file: settings.env
  environment: *environment
  networks: [default, database]
  depends_on: { migrate: { condition: service_completed_successfully } }

x-api: &api
  <<: *deckle
  secrets: [ca.crt, internal.crt, internal.key, database-url, encryption-keys, s3-secret, smtp-url]
  networks: { default: { aliases: [api-metrics] }, database: {} }
  stop_grace_period: 2m
  mem_limit: 1536m

services:
  caddy:
    <<: *hardened
    image: caddy:2.11
    user: '1000:1000'
    # The image's binary has this file capability, and cannot be executed without it.
    cap_add: [NET_BIND_SERVICE]
    ports: ['80:80', '443:443']
    env_file: settings.env
    environment: { API_UPSTREAMS: 'api-1:3000 api-2:3000', INTERNAL_CA_FILE: /run/secrets/ca.crt }
    secrets: [ca.crt]
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'caddy:/data']

  api-1: *api
  api-2: *api

  worker:
    <<: *api
    command: [node, apps/api/dist/worker.js]
    networks: { default: { aliases: [worker-metrics] }, database: {} }
    deploy: { replicas: 2 }

  backup:
    <<: *deckle
    command: [sh, -c, 'while :; do node apps/api/dist/cli.js backup; sleep 6h; done']
    secrets: [ca.crt, database-url, encryption-keys, s3-secret, backup-s3-secret]

  migrate: &owner
    <<: *deckle
    restart: 'no'
    entrypoint: [node, apps/api/dist/cli.js]
    command: [migrate]
    environment: { <<: *environment, DATABASE_URL_FILE: /run/secrets/database-owner-url }
    secrets: [ca.crt, database-owner-url]
    depends_on: { mysql: { condition: service_healthy } }

  # docker compose run --rm admin COMMAND
  admin:
    <<: *owner
    profiles: [admin]
    command: [help]
    secrets: [ca.crt, database-owner-url, encryption-keys, s3-secret, backup-s3-secret]
    # Its output holds staff passwords.
    logging: { driver: none }

  mysql:
    <<: *hardened
    image: mysql:8.4
    user: mysql
    command:
      - --require-secure-transport=ON
      - --ssl-ca=/run/secrets/ca.crt
      - --ssl-cert=/run/secrets/mysql.crt
      - --ssl-key=/run/secrets/mysql.key
      - --mysqlx=OFF
      - --binlog-expire-logs-seconds=604800
    environment: { MYSQL_ROOT_PASSWORD_FILE: /run/secrets/mysql-root-password, MYSQL_ROOT_HOST: localhost }
    secrets: [ca.crt, mysql.crt, mysql.key, mysql-root-password]
    tmpfs: [/tmp, '/var/run/mysqld:mode=1777']
    volumes: ['mysql:/var/lib/mysql']
    networks: [database]
    healthcheck: { test: [CMD, mysqladmin, ping, --host=127.0.0.1], interval: 5s, start_period: 2m }

  prometheus:
    <<: *hardened
    image: prom/prometheus:v3.5.0
    ports: ['127.0.0.1:9090:9090']
    secrets: [ca.crt]
    volumes: ['./monitoring:/etc/prometheus:ro', 'prometheus:/prometheus']

  # It shares Prometheus's network namespace, so alerts reach it over loopback.
  alertmanager:
    <<: *hardened
    image: prom/alertmanager:v0.28.1
    network_mode: service:prometheus
    command:
      - --config.file=/etc/alertmanager/alertmanager.yml
      - --storage.path=/alertmanager
      - --web.listen-address=127.0.0.1:9093
      - --cluster.listen-address=
    secrets: [alert-smtp-password]
    volumes: ['./monitoring:/etc/alertmanager:ro', 'alertmanager:/alertmanager']

networks:
  database: { internal: true }

volumes: { caddy: {}, mysql: {}, prometheus: {}, alertmanager: {} }

secrets:
  ca.crt: { file: secrets/ca.crt }
  internal.crt: { file: secrets/deckle.internal.crt }
  internal.key: { file: secrets/deckle.internal.key }
  mysql.crt: { file: secrets/mysql.crt }
  mysql.key: { file: secrets/mysql.key }
  mysql-root-password: { file: secrets/mysql-root-password }
  database-url: { file: secrets/database-url }
  database-owner-url: { file: secrets/database-owner-url }
  encryption-keys: { file: secrets/encryption-keys }
  s3-secret: { file: secrets/s3-secret }
  backup-s3-secret: { file: secrets/backup-s3-secret }
  smtp-url: { file: secrets/smtp-url }
  alert-smtp-password: { file: secrets/alert-smtp-password }
