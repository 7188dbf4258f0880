.shell {
  display: grid;
  grid-template-columns: 224px minmax(0, 1fr);
  min-height: 100vh;
}
.shell > main {
  width: 100%;
  max-width: 1280px;
  margin: 0 auto;
  padding: 24px 28px 48px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 24px 12px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--surface);
}
.skip-link {
  position: absolute;
  top: 8px;
}
.skip-link:not(:focus) {
  translate: 0 -200%;
}
.brand {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  padding: 0 6px;
  font-size: 1.375rem;
  font-weight: 600;
}

.menu-item {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--text-muted);
  text-decoration: none;
}
.menu-item:hover {
  background: var(--surface-muted);
  color: var(--text);
}
.menu-item[aria-current="true"] {
  background: var(--accent-surface);
  color: var(--accent);
  font-weight: 600;
}
.menu-count {
  margin-left: auto;
  font-weight: 600;
}

.account {
  margin-top: auto;
  border-top: 1px solid var(--border);
}
.account > p {
  padding: 16px 12px 8px;
  font-weight: 600;
}

.title-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  min-height: 44px;
}
.title-row > h1 {
  flex: 1 1 10rem;
  min-width: 0;
}
.title-row > .button {
  width: 44px;
  margin-left: -10px;
  padding: 0;
  color: var(--text);
}

.standalone {
  justify-content: center;
  max-width: 440px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 24px 16px;
}
.standalone > h1,
.standalone > .menu-item {
  align-self: center;
}
.standalone .brand {
  gap: 12px;
  font-size: 2rem;
}
.standalone .brand img {
  width: 52px;
  height: 52px;
}

@media (width < 860px) {
  .shell {
    display: block;
  }
  .shell > main {
    padding: 16px 16px 48px;
  }
  .sidebar {
    position: relative;
    flex-flow: row wrap;
    gap: 8px;
    align-items: center;
    height: auto;
    padding: 8px 12px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar > nav {
    display: flex;
    flex-wrap: wrap;
    order: 1;
    width: 100%;
    font-size: 0.875rem;
  }
  .sidebar > nav .menu-item {
    gap: 6px;
    padding: 0 10px;
  }
  .sidebar > nav .icon,
  .account .icon,
  .account > p {
    display: none;
  }
  .account {
    display: flex;
    margin: 0 0 0 auto;
    border: 0;
    font-size: 0.875rem;
  }
  .account .menu-item {
    padding: 0 8px;
  }
  .title-row > .actions {
    justify-content: flex-start;
  }
}
