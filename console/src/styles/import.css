.card.drop-zone {
  gap: 12px;
  border: 2px dashed var(--input-border);
  &[data-over='true'] {
    border-color: var(--link);
    background: var(--brand-tint);
  }
}

.fields.cells {
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
}

.sheet-rows {
  th,
  td {
    padding-inline: 10px;
  }
  &.table-frame tbody tr:hover {
    background: none;
  }
  .mending td {
    padding-top: 0;
    border-top: 0;
    overflow-wrap: anywhere;
  }
  input[type='checkbox'] {
    flex: none;
    width: 20px;
    margin: 0;
    accent-color: var(--link);
  }
}

.publish-bar {
  position: sticky;
  z-index: 1;
  bottom: 12px;
  box-shadow: 0 4px 12px rgb(59 59 59 / 12%);
}
html:has(.publish-bar) {
  scroll-padding-bottom: 140px;
}

.progress {
  display: flex;
  align-items: center;
  gap: 12px;
  width: min(480px, 100%);
  progress {
    flex: 1;
    accent-color: var(--link);
  }
}
