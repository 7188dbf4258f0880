.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

.search-form {
  display: flex;
  flex: 1 1 16rem;
  gap: 8px;
  align-items: center;
  padding-left: 14px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}
.search-form:has(input:focus) {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}
.search-form > .icon {
  color: var(--text-muted);
}
.search-form > input {
  flex: 1;
  width: 0;
  min-height: 44px;
  border: 0;
  outline: 0;
  background: none;
}
.search-form > .button {
  border-radius: 22px;
}

.entry-link {
  margin-right: 4px;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 600;
  text-decoration-color: var(--border);
  text-underline-offset: 4px;
}
.entry-link:hover {
  color: var(--accent);
  text-decoration-color: currentColor;
}

.entry-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}

.entry-summaries {
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 12px;
  list-style: none;
}
.entry-summaries > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  padding: 8px 8px 8px 16px;
}
.entry-summaries > li + li {
  border-top: 1px solid var(--border);
}
.entry-summaries > li > div {
  flex: 1 1 10rem;
  min-width: 0;
}

.entry-history {
  padding: 0;
  font-size: 0.9375rem;
  list-style: none;
}
.entry-history > li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.entry-history .entry-changes {
  margin-top: 8px;
}

.entry-changes {
  font-size: 0.875rem;
  line-height: 1.6;
}
.entry-changes :is(del, ins) {
  padding: 1px 4px;
  border-radius: 4px;
  box-decoration-break: clone;
}
.entry-changes ins {
  text-decoration: none;
}
.entry-changes a {
  color: inherit;
}

@media (width >= 1100px) {
  .entry-layout {
    grid-template-columns: minmax(0, 1.8fr) minmax(0, 1fr);
  }
}

/* A narrow list keeps the headword and its senses. */
@media (width < 600px) {
  table:has(.entry-row) tr > :nth-child(n + 3) {
    display: none;
  }
}
