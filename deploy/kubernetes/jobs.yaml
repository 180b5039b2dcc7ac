apiVersion: batch/v1
kind: Job
metadata: { name: migrate }
spec:
  ttlSecondsAfterFinished: 600
  template:
    metadata: { labels: { app: admin } }
    spec:
      restartPolicy: Never
      automountServiceAccountToken: false
      securityContext: { runAsNonRoot: true, seccompProfile: { type: RuntimeDefault } }
      containers:
        - name: migrate
          image: deckle
          command: [node, apps/api/dist/cli.js, migrate]
          envFrom: [configMapRef: { name: settings }]
          resources: { limits: { cpu: 500m, memory: 256Mi } }
          securityContext:
            { allowPrivilegeEscalation: false, readOnlyRootFilesystem: true, capabilities: { drop: [ALL] } }
          volumeMounts: [{ name: secrets, mountPath: /run/secrets, readOnly: true }]
      volumes:
        - name: secrets
          projected:
            sources: [secret: { name: trusted-ca }, secret: { name: database-owner }]
---
apiVersion: batch/v1
kind: CronJob
metadata: { name: backup }
spec:
  schedule: 17 */6 * * *
  concurrencyPolicy: Forbid
  jobTemplate:
    spec:
      backoffLimit: 1
      ttlSecondsAfterFinished: 86400
      template:
        metadata: { labels: { app: admin } }
        spec:
          restartPolicy: Never
          automountServiceAccountToken: false
          securityContext: { runAsNonRoot: true, seccompProfile: { type: RuntimeDefault } }
          containers:
            - name: backup
              image: deckle
              command: [node, apps/api/dist/cli.js, backup]
              envFrom: [configMapRef: { name: settings }]
              resources: { limits: { cpu: '1', memory: 1Gi } }
              securityContext:
                { allowPrivilegeEscalation: false, readOnlyRootFilesystem: true, capabilities: { drop: [ALL] } }
              volumeMounts: [{ name: secrets, mountPath: /run/secrets, readOnly: true }]
          volumes:
            - name: secrets
              projected:
                sources:
                  - secret: { name: trusted-ca }
                  - secret: { name: database-app }
                  - secret: { name: storage }
                  - secret: { name: backup }
---
# Never scheduled. It is the template for "kubectl create job admin --from=cronjob/admin", a pod for admin commands.
apiVersion: batch/v1
kind: CronJob
metadata: { name: admin }
spec:
  schedule: '@yearly'
  suspend: true
  jobTemplate:
    spec:
      backoffLimit: 0
      ttlSecondsAfterFinished: 86400
      template:
        metadata: { labels: { app: admin } }
        spec:
          restartPolicy: Never
          automountServiceAccountToken: false
          securityContext: { runAsNonRoot: true, seccompProfile: { type: RuntimeDefault } }
          containers:
            - name: admin
              image: deckle
              command: [sleep, 12h]
              envFrom: [configMapRef: { name: settings }]
              resources: { limits: { cpu: '1', memory: 1Gi } }
              securityContext:
                { allowPrivilegeEscalation: false, readOnlyRootFilesystem: true, capabilities: { drop: [ALL] } }
              volumeMounts: [{ name: secrets, mountPath: /run/secrets, readOnly: true }]
          volumes:
            - name: secrets
              projected:
                sources:
                  - secret: { name: trusted-ca }
                  - secret: { name: database-owner }
                  - secret: { name: storage }
                  - secret: { name: backup }
