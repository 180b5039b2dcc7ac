html {
  -webkit-font-smoothing: antialiased;
  /* Each Inter weight is its own family. `font-weight` selects only the weight of the Japanese fallback. */
  font-synthesis: none;
}

html:lang(ja) {
  word-break: auto-phrase;
}

/* This amber has a contrast of 3 against the app bar and against the surfaces of both themes. */
#root :focus-visible,
[aria-modal] :focus-visible {
  outline: 2px solid #bd7b00;
  outline-offset: -2px;
}

/* The frame around a text input shows its focus. */
#root :is(input:not([role='switch']), textarea):focus-visible,
[aria-modal] :is(input:not([role='switch']), textarea):focus-visible {
  outline: none;
}

/* As on a phone, a word that is wider than its container breaks instead of widening the layout. */
:is(#root, [aria-modal]) [dir='auto'] {
  overflow-wrap: anywhere;
}
