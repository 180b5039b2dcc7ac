.task-panel {
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
}

.task-panel h1 {
  font: var(--font-display);
}

/* A crop is black on white in both themes, so the viewer is a sheet of paper that it blends into. */
.viewport {
  width: 100%;
  height: clamp(160px, 100vh - 500px, 440px);
  overflow: auto;
  container-type: size;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-md);
}

.stage {
  position: relative;
  width: calc(100% * var(--zoom, 1));
  height: calc(100% * var(--zoom, 1));
  overflow: hidden;
  isolation: isolate;
  background: var(--color-onAppBar);
}

.stage img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  object-fit: scale-down;
  translate: -50% -50%;
  scale: var(--zoom, 1);
  mix-blend-mode: multiply;
}

.stage:is([data-rotation='90'], [data-rotation='270']) img {
  width: 100cqh;
  height: 100cqw;
}

.stage[data-rotation='90'] img {
  rotate: 90deg;
}

.stage[data-rotation='180'] img {
  rotate: 180deg;
}

.stage[data-rotation='270'] img {
  rotate: 270deg;
}

.viewport-failed {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-md);
  background: var(--color-surfaceMuted);
}

.answer {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  width: 100%;
}

.answer .primary {
  min-width: 180px;
  margin-right: auto;
}

.answer-fields {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
}

.answer-fields .field {
  flex: 4 1 280px;
}

.answer-fields .field-picker {
  flex: 1 1 180px;
}

.answer-fields :is(input, select) {
  min-height: 60px;
}

.answer-fields input {
  font: var(--font-display);
  font-weight: 400;
}

.status-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
}

.undo-bar {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-appBarRaised);
  color: var(--color-onAppBar);
  font: var(--font-small);
}
