const API = '^apps/api/src/';

function forbidImports(name, fromPath, toPath) {
  return { name, severity: 'error', from: { path: fromPath }, to: { path: toPath } };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImports(
      'source-is-self-contained',
      '^(apps|packages)/[^/]+/src/',
      '^(dev|bench|e2e|training|(apps|packages)/[^/]+/test[^/]*)/',
    ),
    forbidImports('shared-is-the-lowest-layer', '^packages/shared/src/', '^apps/'),
    forbidImports('apps-are-independent', '^apps/([^/]+)/src/', '^apps/(?!$1/)'),
    forbidImports('services-are-below-routes-and-jobs', `${API}services/`, `${API}(routes|middleware|jobs)/`),
    forbidImports(
      'storage-is-below-services',
      `${API}(models|db|adapters|formats|views|lib)/`,
      `${API}(routes|middleware|jobs|services)/`,
    ),
    forbidImports('pipeline-has-no-database-or-http', `${API}pipeline/`, `${API}(?!pipeline/|formats/|lib/)`),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/dist/' },
  },
};
