.review-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}

.queue > ul {
  padding: 0;
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
  list-style: none;
}
.queue li + li {
  border-top: 1px solid var(--border);
}
.queue li > a {
  display: block;
  padding: 8px 16px;
  color: inherit;
  line-height: 1.3;
  text-decoration: none;
  outline-offset: -2px;
}
.queue li > a:hover {
  background: var(--surface-muted);
}
.queue li > a[aria-current="true"] {
  background: var(--accent-surface);
}
.queue strong {
  display: block;
  overflow: hidden;
  font-size: 1.125rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.contribution-heading {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.contribution-heading > h2 {
  font-size: 1.5rem;
}
.contribution-heading > h2 > [lang] {
  font-size: 2.25rem;
  line-height: 1.2;
}
.contribution-heading > blockquote {
  color: var(--text-muted);
  white-space: pre-line;
}

@media (width >= 1000px) {
  .review-layout {
    grid-template-columns: minmax(0, 1fr) minmax(0, 2.1fr);
  }
  .queue {
    order: -1;
  }
}
