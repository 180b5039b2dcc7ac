apiVersion: apps/v1
kind: Deployment
metadata: { name: edge }
spec:
  replicas: 3
  selector: { matchLabels: { app: edge } }
  template:
    metadata: { labels: { app: edge } }
    spec:
      topologySpreadConstraints:
        - topologyKey: topology.kubernetes.io/zone
          maxSkew: 1
          whenUnsatisfiable: ScheduleAnyway
          labelSelector: { matchLabels: { app: edge } }
      securityContext:
        sysctls: [{ name: net.ipv4.ip_unprivileged_port_start, value: '80' }]
      containers:
        - name: caddy
          image: caddy:2.11
          envFrom: [configMapRef: { name: settings }]
          env:
            - { name: API_UPSTREAMS, value: 'api:3000' }
            - { name: INTERNAL_CA_FILE, value: /run/secrets/ca.crt }
            - { name: PUBLIC_CERTIFICATE, value: /run/secrets/tls.crt /run/secrets/tls.key }
          ports: [{ name: http, containerPort: 80 }, { name: https, containerPort: 443 }]
          resources:
            requests: { cpu: 250m, memory: 128Mi }
            limits: { cpu: '2', memory: 512Mi }
          readinessProbe: { tcpSocket: { port: https } }
          livenessProbe: { tcpSocket: { port: https } }
          lifecycle: { preStop: { sleep: { seconds: 15 } } }
          securityContext:
            allowPrivilegeEscalation: false
            readOnlyRootFilesystem: true
            # The image's binary has this file capability, and cannot be executed without it.
            capabilities: { drop: [ALL], add: [NET_BIND_SERVICE] }
          volumeMounts:
            - { name: secrets, mountPath: /run/secrets, readOnly: true }
            - { name: config, mountPath: /etc/caddy, readOnly: true }
            - { name: data, mountPath: /data }
      volumes:
        - name: secrets
          projected:
            sources: [secret: { name: trusted-ca }, secret: { name: public-tls }]
        - { name: config, configMap: { name: caddy } }
        - { name: data, emptyDir: { sizeLimit: 16Mi } }
---
apiVersion: v1
kind: Service
metadata: { name: edge }
spec:
  type: LoadBalancer
  # Keeps the client's address, which the rate limits count by.
  externalTrafficPolicy: Local
  selector: { app: edge }
  ports: [{ name: http, port: 80 }, { name: https, port: 443 }]
---
apiVersion: policy/v1
kind: PodDisruptionBudget
metadata: { name: edge }
spec:
  selector: { matchLabels: { app: edge } }
  maxUnavailable: 1
  unhealthyPodEvictionPolicy: AlwaysAllow
