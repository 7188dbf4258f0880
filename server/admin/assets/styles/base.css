*,
*::before,
*::after {
  box-sizing: border-box;
}

html {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 "IBM Plex Sans",
    sans-serif;
  /* An "fi" ligature hides the dot that separates i from ı. */
  font-variant-ligatures: none;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure,
blockquote {
  margin: 0;
}
h1,
h2,
h3,
strong,
b,
th {
  font-weight: 600;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.1875rem;
}
h3 {
  font-size: 1rem;
}
ul,
ol {
  padding-left: 24px;
}
a {
  color: var(--accent);
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
[lang="zza"] {
  font-family: Literata, serif;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
audio {
  display: block;
  width: 100%;
  height: 44px;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--surface-muted);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--surface-muted);
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px clamp(8px, 2.5vw, 16px);
  text-align: left;
}
th {
  color: var(--text-muted);
  font-size: 0.875rem;
}
thead th {
  white-space: nowrap;
}
tbody tr {
  border-top: 1px solid var(--border);
}

.muted,
.hint {
  color: var(--text-muted);
}
.hint {
  font-size: 0.875rem;
}
.figure {
  font-size: 1.75rem;
  font-weight: 600;
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
  vertical-align: middle;
}
.stack,
.prose {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.prose {
  line-height: 1.55;
}
.prose blockquote {
  padding-left: 16px;
  border-left: 3px solid var(--border);
  color: var(--text-muted);
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.no-wrap {
  white-space: nowrap;
}
