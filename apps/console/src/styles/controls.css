button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 48px;
  padding: 0 var(--space-lg);
  border: 1px solid var(--color-inputBorder);
  border-radius: var(--radius-md);
  background: none;
  color: var(--color-primary);
  font: var(--font-bodyStrong);
  white-space: nowrap;
  cursor: pointer;
}

button:hover {
  box-shadow: inset 0 0 0 100px var(--color-hovered);
}

button:active {
  box-shadow: inset 0 0 0 100px var(--color-pressed);
}

button:disabled {
  opacity: 0.6;
  cursor: progress;
}

button[aria-pressed='true'] {
  border-color: var(--color-primary);
  background: var(--color-primarySoft);
}

button.primary {
  border-color: transparent;
  background: var(--color-primary);
  color: var(--color-onPrimary);
}

button.destructive {
  border-color: transparent;
  background: var(--color-danger);
  color: var(--color-onDanger);
}

:is(.app-bar, .undo-bar, .viewer-tools) button {
  min-height: 44px;
  padding-inline: var(--space-md);
  border-color: transparent;
  font: var(--font-label);
}

:is(.app-bar, .undo-bar) button {
  color: inherit;
  outline-color: currentColor;
}

kbd {
  padding: 1px 6px;
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 6px;
  font: var(--font-caption);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
}

label {
  font: var(--font-label);
}

input,
select {
  width: 100%;
  min-height: 48px;
  padding: 0 var(--space-md);
  border: 1px solid var(--color-inputBorder);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  color: inherit;
  font: inherit;
}

:is(input, select):focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.field-error {
  color: var(--color-danger);
  font: var(--font-label);
}

dialog {
  max-width: min(480px, 100vw - 2 * var(--space-lg));
  margin: auto;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  text-align: start;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: var(--color-scrim);
}

dialog .button-row {
  justify-content: end;
}
