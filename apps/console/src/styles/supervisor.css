.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: var(--space-lg);
}

.tile {
  justify-content: space-between;
  gap: var(--space-xs);
  padding: var(--space-lg);
}

.tile dt {
  font: var(--font-label);
}

.tile dd {
  font: var(--font-display);
}

.charts {
  display: grid;
  gap: var(--space-lg);
}

@media (min-width: 900px) {
  .charts {
    grid-template-columns: 5fr 3fr;
  }
}

.chart line {
  stroke: var(--color-border);
}

.chart text {
  fill: var(--color-textMuted);
  font: var(--font-caption);
}

.bar {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font: var(--font-label);
  font-variant-numeric: tabular-nums;
}

.bar svg {
  flex: 1;
  width: 110px;
}

.bar span {
  min-width: 3.4em;
  text-align: end;
}

.bar-track {
  fill: var(--color-surfaceMuted);
}

.bar-value {
  fill: var(--color-primary);
}

.queue-row {
  display: grid;
  grid-template-columns: 6.5em 1fr;
  gap: 2px var(--space-sm);
}

.queue-row p {
  grid-column: 1 / -1;
}

.table-panel {
  overflow-x: auto;
}

table {
  border-collapse: collapse;
}

th,
td {
  padding: var(--space-sm) var(--space-xl) var(--space-sm) 0;
  font: var(--font-label);
  text-align: start;
}

:is(th, td):last-child {
  padding-right: 0;
  text-align: end;
}

thead th {
  color: var(--color-textMuted);
}

tbody tr {
  border-top: 1px solid var(--color-border);
}

td > button {
  min-height: 44px;
  font: var(--font-label);
}

.badge {
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--color-surfaceMuted);
  color: var(--color-textMuted);
  font: var(--font-caption);
  white-space: nowrap;
}

.badge-active {
  background: var(--color-primarySoft);
  color: var(--color-primary);
}

.badge-disabled {
  background: var(--color-dangerSoft);
  color: var(--color-danger);
}
