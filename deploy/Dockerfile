# One image for the API, the worker and the admin commands. The build context is the repository's root.
ARG NODE_IMAGE=node:24-bookworm-slim

FROM ${NODE_IMAGE} AS manifests
WORKDIR /deckle
COPY package.json package-lock.json .npmrc ./
COPY apps/api/package.json apps/api/
COPY apps/console/package.json apps/console/
COPY apps/mobile/package.json apps/mobile/
COPY packages/shared/package.json packages/shared/

FROM manifests AS build
RUN npm ci --ignore-scripts
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
RUN EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 npm run build

FROM manifests AS dependencies
RUN npm ci --ignore-scripts --omit=dev --workspace=@deckle/api

FROM ${NODE_IMAGE}
WORKDIR /deckle
ENV NODE_ENV=production NODE_OPTIONS=--enable-source-maps XDG_CACHE_HOME=/tmp HOST=0.0.0.0 METRICS_PORT=9464
# Without this, glibc's allocator fragments under sharp's threads.
ENV MALLOC_ARENA_MAX=2
COPY --from=dependencies /deckle ./
COPY --from=build /deckle/apps/api/dist apps/api/dist
COPY --from=build /deckle/apps/api/models apps/api/models
COPY --from=build /deckle/apps/console/dist apps/console/dist
COPY --from=build /deckle/apps/mobile/dist apps/mobile/dist
USER 1000:1000
EXPOSE 3000 9464
CMD ["node", "apps/api/dist/index.js"]
