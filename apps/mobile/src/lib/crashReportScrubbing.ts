import type { Breadcrumb, ErrorEvent, StackFrame } from '@sentry/react-native';

/**
 * A crash report is rebuilt from an allow-list. Free text never passes: an error message, a console line, a URL or a
 * touched element's label can each hold a card field, a search text, a slug or a token.
 */

/** The breadcrumbs that the app records itself. Their messages are route patterns from the source code. */
export const REQUEST_BREADCRUMB_CATEGORY = 'deckle.request';

const IDENTIFIER = /^[A-Za-z]\w{0,60}$/;
const BUNDLE_FILE_NAME = /[\w.-]+\.(?:[jt]sx?|bundle|jsbundle|hbc)$/;

export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  return breadcrumb.category === REQUEST_BREADCRUMB_CATEGORY ? breadcrumb : null;
}

/** Drops a frame that is not in a script: the page's own URL, or a line of a message that was parsed as a frame. */
function scrubFrame({ filename, function: functionName, lineno, colno, in_app }: StackFrame): StackFrame[] {
  const scriptUrl = filename?.split(/[?#]/)[0] ?? '';
  return BUNDLE_FILE_NAME.test(scriptUrl) && lineno !== undefined
    ? [{ filename: scriptUrl, function: functionName, lineno, colno, in_app }]
    : [];
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, contexts } = event;
  const exceptions = event.exception?.values?.map(({ type: errorType = '', mechanism, stacktrace }) => ({
    type: IDENTIFIER.test(errorType) ? errorType : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) ?? [] },
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: { values: exceptions },
    breadcrumbs: event.breadcrumbs?.filter(scrubBreadcrumb),
  };
}
