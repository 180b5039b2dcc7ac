apiVersion: networking.k8s.io/v1
kind: NetworkPolicy
metadata: { name: deny-all-but-dns }
spec:
  podSelector: {}
  policyTypes: [Ingress, Egress]
  egress:
    - to: [namespaceSelector: { matchLabels: { kubernetes.io/metadata.name: kube-system } }]
      ports: [{ port: 53, protocol: UDP }, { port: 53, protocol: TCP }]
---
apiVersion: networking.k8s.io/v1
kind: NetworkPolicy
metadata: { name: edge }
spec:
  podSelector: { matchLabels: { app: edge } }
  policyTypes: [Ingress, Egress]
  ingress:
    - ports: [port: 80, port: 443]
  egress:
    - to: [podSelector: { matchLabels: { app: api } }]
      ports: [port: 3000]
---
apiVersion: networking.k8s.io/v1
kind: NetworkPolicy
metadata: { name: application }
spec:
  podSelector:
    matchExpressions: [{ key: app, operator: In, values: [api, worker, admin] }]
  policyTypes: [Ingress, Egress]
  ingress:
    - from: [podSelector: { matchLabels: { app: edge } }]
      ports: [port: 3000]
    - from: [podSelector: { matchLabels: { app: monitoring } }]
      ports: [port: 9464]
  egress:
    # MySQL. Narrow this to its subnet.
    - to: [ipBlock: { cidr: 10.0.0.0/8 }]
      ports: [port: 3306]
    # S3, SMTP and members' CardDAV servers. Private ranges and the cloud's metadata service are excluded.
    - to:
        - ipBlock:
            cidr: 0.0.0.0/0
            except: [10.0.0.0/8, 100.64.0.0/10, 169.254.0.0/16, 172.16.0.0/12, 192.168.0.0/16]
      ports: [port: 443, port: 465, port: 587]
    # The workers' probe of PUBLIC_URL, which a cluster may route straight to the edge.
    - to: [podSelector: { matchLabels: { app: edge } }]
      ports: [port: 443]
---
apiVersion: networking.k8s.io/v1
kind: NetworkPolicy
metadata: { name: monitoring }
spec:
  podSelector: { matchLabels: { app: monitoring } }
  policyTypes: [Egress]
  egress:
    - to: [podSelector: {}]
      ports: [port: 9464]
    - ports: [port: 465, port: 587]
