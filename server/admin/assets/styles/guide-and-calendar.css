.document-layout {
  display: grid;
  gap: 16px;
  align-items: start;
}

@media (width >= 1100px) {
  /* The preview is about as wide as a phone. */
  .document-layout {
    grid-template-columns: minmax(0, 1fr) 400px;
  }
}

.markdown-source,
.field > .markdown-source {
  margin: 0;
  font:
    0.8125rem/1.7 ui-monospace,
    Menlo,
    Consolas,
    monospace;
  white-space: pre-wrap;
}

.chapter-card {
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
}

.chapter-card > ol {
  padding: 0;
}

.chapter-card :is(header, li) {
  display: flex;
  align-items: center;
  min-height: 48px;
  padding: 2px 8px 2px 20px;
  scroll-margin-top: 40vh;
}

.chapter-card > header {
  min-height: 60px;
}

.chapter-card :is(li, footer) {
  border-top: 1px solid var(--border);
}

.chapter-card :is(h2, p) {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 0 16px;
  align-items: baseline;
  justify-content: space-between;
  min-width: 0;
  padding-right: 12px;
}

.chapter-card form .button {
  width: 44px;
  padding: 0;
}

.chapter-card > .notice {
  margin: 0 20px 12px;
}

.chapter-card :target {
  background: var(--accent-surface);
}

.chapter-card :is(h2, p) > a {
  color: var(--text);
  text-decoration-color: var(--border);
  text-underline-offset: 4px;
}

.chapter-card :is(h2, p) > a:hover {
  color: var(--accent);
}

.guide-preview {
  display: flex;
  flex-direction: column;
  gap: 12px;
  line-height: 1.5;
}

.guide-preview h3,
.special-day-preview h3 {
  font-size: 1.5rem;
}

.guide-preview h4 {
  margin: 12px 0 -4px;
  font-weight: 600;
}

.guide-preview :is(h4, .list-item > b, [lang="zza"] > strong),
.special-day-preview > b {
  color: var(--accent);
}

.guide-preview [lang="zza"] {
  color: var(--text);
  font-weight: 600;
}

.guide-preview :is(.examples, .contrast) [lang="zza"] {
  font-size: 1.1875rem;
  font-weight: 400;
}

.guide-preview :is(.list-item, .contrast) {
  display: flex;
  gap: 8px;
}

.guide-preview .contrast > p {
  flex: 1;
  min-width: 0;
  padding: 12px;
  border-radius: 12px;
}

.guide-preview .contrast b {
  display: block;
  font-size: 0.875rem;
}

.guide-preview .examples {
  padding: 0 14px;
  border-radius: 12px;
  background: var(--background);
}

.guide-preview .examples > p {
  padding: 8px 0;
}

.guide-preview .examples > p + p {
  border-top: 1px solid var(--border);
}

.guide-preview .examples .hint {
  margin-left: 8px;
  font-size: 1rem;
}

.guide-preview :is(th, td) {
  padding: 8px 12px;
}

.guide-preview thead th {
  background: var(--accent-surface);
  color: var(--accent);
  white-space: normal;
}

.guide-preview td > .hint {
  display: block;
}

.special-day-preview {
  padding: 16px;
  border-radius: 12px;
  background: var(--background);
}

.special-day-preview > :is(b, strong) {
  font-size: 0.875rem;
}

.special-day-preview > p {
  margin-top: 8px;
  white-space: pre-line;
}

.rule-kind {
  padding: 0 12px;
  border-radius: 12px;
}

.rule-kind > label {
  padding-block: 10px;
}

.rule-kind:has(input:checked) {
  background: var(--background);
}

.rule-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(9rem, 40%), 1fr));
  gap: 12px;
  padding: 4px 4px 16px 32px;
}

.rule-kind:not(:has(input:checked)) > .rule-fields {
  display: none;
}
