.shell {
  display: grid;
  grid-template-columns: 216px minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 24px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--card-border);
  background: var(--card);

  .brand,
  footer {
    padding: 0 12px;
  }
  nav {
    display: grid;
  }
  nav a {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    padding: 0 12px;
    border-radius: 12px;
    color: var(--text);
    text-decoration: none;
  }
  nav a:hover {
    background: var(--tonal);
  }
  nav a[aria-current] {
    background: var(--brand-tint);
    color: var(--brand);
  }
  footer {
    display: grid;
    gap: 8px;
    margin-top: auto;
    overflow-wrap: anywhere;
  }
}

.count {
  min-width: 24px;
  margin-left: auto;
  padding: 2px 6px;
  border-radius: 12px;
  background: var(--brand);
  color: var(--card);
  font-size: 12px;
  line-height: 18px;
  text-align: center;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 15px;
  font-weight: 600;
}
.brand-tile {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 12px;
  background: linear-gradient(to right, var(--main-gradient));
  color: var(--card);
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1600px;
  padding: 24px 32px;
}
.page-header,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px;
}
.page-header {
  min-height: 44px;
  align-items: center;
}
.back {
  display: inline-flex;
  align-items: center;
  min-height: 28px;
  margin-left: -4px;
}

.sign-in {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  .card {
    width: min(420px, 100%);
    padding: 32px;
    gap: 16px;
  }
}

.card {
  padding: 16px;
  border: 1px solid var(--card-border);
  border-radius: 16px;
  background: var(--card);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.row.end {
  justify-content: end;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 12px;
}

@media (max-width: 1000px) {
  .shell,
  .columns {
    display: flex;
    flex-direction: column;
    align-items: stretch;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    gap: 12px;
    height: auto;
    padding: 12px;
    nav,
    footer {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
    }
  }
  .page {
    flex: 1;
    padding: 16px;
  }
}

.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.halves {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-items: start;
  gap: 8px 24px;
}
.master-detail {
  display: grid;
  grid-template-columns: 280px minmax(0, 1fr);
  align-items: start;
  gap: 12px;
}
.person {
  display: grid;
  grid-template-columns: minmax(0, 640px) 200px;
  align-items: start;
  gap: 24px;
  .facts > div {
    align-items: center;
  }
}

@media (max-width: 760px) {
  .master-detail {
    grid-template-columns: minmax(0, 1fr);
    .card.picker {
      flex: none;
      max-height: 30vh;
    }
  }
}
