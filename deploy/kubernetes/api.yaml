apiVersion: apps/v1
kind: Deployment
metadata: { name: api }
spec:
  selector: { matchLabels: { app: api } }
  template:
    metadata: { labels: { app: api } }
    spec:
      topologySpreadConstraints:
        - topologyKey: topology.kubernetes.io/zone
          maxSkew: 1
          whenUnsatisfiable: ScheduleAnyway
          labelSelector: { matchLabels: { app: api } }
      containers:
        - name: api
          image: deckle
          envFrom: [configMapRef: { name: settings }]
          ports: [{ name: https, containerPort: 3000 }, { name: metrics, containerPort: 9464 }]
          resources:
            requests: { cpu: '1', memory: 768Mi }
            limits: { cpu: '2', memory: 1536Mi }
          readinessProbe:
            httpGet: { scheme: HTTPS, port: https, path: /health/ready }
            periodSeconds: 5
            timeoutSeconds: 5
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
metadata: { name: api-metrics }
spec:
  selector: { app: api }
  clusterIP: None
  publishNotReadyAddresses: true
  ports: [{ name: metrics, port: 9464 }]
---
apiVersion: autoscaling/v2
kind: HorizontalPodAutoscaler
metadata: { name: api }
spec:
  scaleTargetRef: { apiVersion: apps/v1, kind: Deployment, name: api }
  minReplicas: 3
  maxReplicas: 20
  metrics:
    - type: Resource
      resource: { name: cpu, target: { type: Utilization, averageUtilization: 70 } }
---
apiVersion: policy/v1
kind: PodDisruptionBudget
metadata: { name: api }
spec:
  selector: { matchLabels: { app: api } }
  maxUnavailable: 1
  unhealthyPodEvictionPolicy: AlwaysAllow
---
apiVersion: v1
kind: Service
metadata: { name: api }
spec:
  selector: { app: api }
  ports: [{ name: https, port: 3000 }]
