apiVersion: apps/v1
kind: Deployment
metadata: { name: worker }
spec:
  selector: { matchLabels: { app: worker } }
  template:
    metadata: { labels: { app: worker } }
    spec:
      topologySpreadConstraints:
        - topologyKey: topology.kubernetes.io/zone
          maxSkew: 1
          whenUnsatisfiable: ScheduleAnyway
          labelSelector: { matchLabels: { app: worker } }
      # Linux ignores the SIGKILL that the watchdog sends to its own process if that is PID 1.
      shareProcessNamespace: true
      containers:
        - name: worker
          image: deckle
          command: [node, apps/api/dist/worker.js]
          envFrom: [configMapRef: { name: settings }]
          ports: [{ name: metrics, containerPort: 9464 }]
          resources:
            requests: { cpu: '1', memory: 768Mi }
            limits: { cpu: '2', memory: 1536Mi }
          startupProbe:
            httpGet: { scheme: HTTPS, port: metrics, path: /health/live }
            periodSeconds: 2
            failureThreshold: 60
          livenessProbe:
            httpGet: { scheme: HTTPS, port: metrics, path: /health/live }
            timeoutSeconds: 5
            failureThreshold: 6
          securityContext:
            { allowPrivilegeEscalation: false, readOnlyRootFilesystem: true, capabilities: { drop: [ALL] } }
          volumeMounts:
            - { name: secrets, mountPath: /run/secrets, readOnly: true }
            - { name: tmp, mountPath: /tmp }
      volumes:
        - name: secrets
          projected:
            sources:
              - secret: { name: trusted-ca }
              - secret: { name: internal-tls }
              - secret: { name: database-app }
              - secret: { name: storage }
              - secret: { name: smtp }
        - { name: tmp, emptyDir: { medium: Memory, sizeLimit: 64Mi } }
---
apiVersion: v1
kind: Service
metadata: { name: worker-metrics }
spec:
  selector: { app: worker }
  clusterIP: None
  publishNotReadyAddresses: true
  ports: [{ name: metrics, port: 9464 }]
---
apiVersion: autoscaling/v2
kind: HorizontalPodAutoscaler
metadata: { name: worker }
spec:
  scaleTargetRef: { apiVersion: apps/v1, kind: Deployment, name: worker }
  minReplicas: 2
  maxReplicas: 60
  metrics:
    - type: Resource
      resource: { name: cpu, target: { type: Utilization, averageUtilization: 70 } }
---
apiVersion: policy/v1
kind: PodDisruptionBudget
metadata: { name: worker }
spec:
  selector: { matchLabels: { app: worker } }
  maxUnavailable: 1
  unhealthyPodEvictionPolicy: AlwaysAllow
