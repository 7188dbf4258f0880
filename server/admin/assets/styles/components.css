.card {
  padding: clamp(16px, 3vw, 24px);
  border-radius: 12px;
  background: var(--surface);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 10rem), 1fr));
  gap: 16px 12px;
  align-items: start;
}
.columns:has(> .card, > .stack) {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
  justify-content: flex-end;
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}
.button:hover,
.chips a:hover {
  box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 6%, transparent);
}
.button:active,
.chips a:active {
  opacity: 0.8;
}
.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.button.plain {
  background: none;
  color: var(--accent);
}
.button.tonal,
.tone-info {
  background: var(--accent-surface);
  color: var(--accent);
}
.button.danger,
.tone-error {
  background: var(--error-surface);
  color: var(--error);
}
.tone-success {
  background: var(--success-surface);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 12px;
  font-size: 0.9375rem;
}
.notice > div {
  min-width: 0;
}
.notice a {
  color: inherit;
}
.badge {
  display: inline-block;
  padding: 4px 10px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips a {
  display: flex;
  align-items: center;
  min-height: 32px;
  padding: 0 12px;
  border-radius: 8px;
  background: var(--surface-muted);
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}
.chips a[aria-current="true"] {
  background: var(--accent-surface);
  color: var(--accent);
  outline: 1px solid currentColor;
  outline-offset: -1px;
}
.chips a:focus-visible {
  outline-width: 2px;
  outline-offset: 2px;
}

.table-container {
  position: relative;
  overflow-x: auto;
  border-radius: 12px;
  background: var(--surface);
}
.card .table-container {
  border: 1px solid var(--border);
}

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 8px;
  align-items: center;
}
.pagination > span {
  grid-column: 2;
}
.pagination > [rel="prev"] {
  justify-self: end;
}
.pagination > [rel="next"] {
  justify-self: start;
}

.empty-state {
  display: flex;
  flex-direction: column;
  gap: 8px;
  align-items: center;
  padding-block: 56px;
  text-align: center;
  text-wrap: balance;
}
.empty-state > .icon {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--accent-surface);
  color: var(--accent);
}
.empty-state > p {
  max-width: min(100%, 28rem);
}
.empty-state > .actions {
  justify-content: center;
  margin-top: 12px;
}

.facts {
  display: grid;
  grid-template-columns: fit-content(40%) minmax(0, 1fr);
  gap: 8px 16px;
}
.facts dt {
  color: var(--text-muted);
}

@media (pointer: coarse) {
  .chips a {
    min-height: 44px;
  }
}
