.equal-cards > .columns {
  align-items: stretch;
}
.equal-cards .card > :last-child {
  margin-top: auto;
}

.action-bar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: flex-end;
}
.action-bar > :first-child {
  flex: 1 1 16rem;
}

.job-steps {
  display: grid;
  gap: 12px;
  padding: 0;
  color: var(--text-muted);
}
.job-steps > li {
  display: flex;
  gap: 12px;
  align-items: center;
}
.job-steps > [aria-current="step"] {
  color: var(--accent);
  font-weight: 600;
}
.job-steps > [data-completed="true"] > .icon {
  color: var(--success);
}

.outcome-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 12px;
}
.outcome-tiles > * {
  display: flex;
  flex-direction: column;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  text-decoration: none;
}
.outcome-tiles > a:hover {
  box-shadow: inset 0 0 0 1px var(--accent);
}
.outcome-tiles > [aria-current="true"] {
  background: var(--accent-surface);
  color: var(--accent);
  box-shadow: inset 0 0 0 1px var(--accent);
}
.outcome-tiles > [data-has-errors="true"] > .figure {
  color: var(--error);
}

.column-select {
  min-width: 12rem;
  width: 100%;
  min-height: 44px;
  margin-block: -4px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.column-select:has(option:checked:not([value=""])) {
  border-color: var(--accent);
  color: var(--accent);
  font-weight: 600;
}

.no-wrap {
  white-space: nowrap;
}
.status-line {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
}
.change-link {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: baseline;
  color: inherit;
  text-decoration: none;
}
.change-link:hover > strong {
  color: var(--accent);
  text-decoration: underline;
}
