# Two independent replicas, so that losing a zone does not silence alerts. Each sends its own notification.
apiVersion: apps/v1
kind: StatefulSet
metadata: { name: monitoring }
spec:
  replicas: 2
  serviceName: monitoring
  selector: { matchLabels: { app: monitoring } }
  template:
    metadata: { labels: { app: monitoring } }
    spec:
      topologySpreadConstraints:
        - topologyKey: topology.kubernetes.io/zone
          maxSkew: 1
          whenUnsatisfiable: ScheduleAnyway
          labelSelector: { matchLabels: { app: monitoring } }
      automountServiceAccountToken: false
      securityContext:
        { runAsNonRoot: true, runAsUser: 65534, fsGroup: 65534, seccompProfile: { type: RuntimeDefault } }
      containers:
        - name: prometheus
          image: prom/prometheus:v3.5.0
          args:
            - --config.file=/etc/monitoring/prometheus.yml
            - --storage.tsdb.path=/data/prometheus
            - --web.listen-address=127.0.0.1:9090
          resources: { limits: { cpu: 500m, memory: 1Gi } }
          securityContext:
            { allowPrivilegeEscalation: false, readOnlyRootFilesystem: true, capabilities: { drop: [ALL] } }
          volumeMounts:
            - { name: config, mountPath: /etc/monitoring, readOnly: true }
            - { name: trusted-ca, mountPath: /run/secrets, readOnly: true }
            - { name: data, mountPath: /data }
        - name: alertmanager
          image: prom/alertmanager:v0.28.1
          args:
            - --config.file=/etc/monitoring/alertmanager.yml
            - --storage.path=/data/alertmanager
            - --web.listen-address=127.0.0.1:9093
            - --cluster.listen-address=
          resources: { limits: { cpu: 100m, memory: 128Mi } }
          securityContext:
            { allowPrivilegeEscalation: false, readOnlyRootFilesystem: true, capabilities: { drop: [ALL] } }
          volumeMounts:
            - { name: config, mountPath: /etc/monitoring, readOnly: true }
            - { name: alerting, mountPath: /run/secrets, readOnly: true }
            - { name: data, mountPath: /data }
      volumes:
        - { name: config, configMap: { name: monitoring } }
        - { name: trusted-ca, secret: { secretName: trusted-ca } }
        - { name: alerting, secret: { secretName: alerting } }
  volumeClaimTemplates:
    - metadata: { name: data }
      spec:
        accessModes: [ReadWriteOnce]
        resources: { requests: { storage: 20Gi } }
