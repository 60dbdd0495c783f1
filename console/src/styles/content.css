.table-frame {
  padding: 0;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 16px;
  text-align: left;
}
th {
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: 500;
  white-space: nowrap;
}
td {
  max-width: 320px;
  border-top: 1px solid var(--card-border);
}
.table-frame tbody tr:hover {
  background: var(--page);
}
.unbroken {
  white-space: nowrap;
}
.right {
  text-align: right;
  white-space: nowrap;
}

.chip {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 13px;
  line-height: 18px;
  font-weight: 500;
  white-space: nowrap;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.notice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
}

.clash {
  align-self: end;
  width: min(640px, 100%);
  padding: 16px;
  border-radius: 16px;
  scroll-margin-bottom: 80px;
  table {
    border-radius: 12px;
    background: var(--card);
    color: var(--text);
  }
  thead td {
    border: 0;
  }
  tbody th {
    border-top: 1px solid var(--card-border);
    white-space: normal;
  }
}

.empty {
  display: grid;
  place-items: center;
  align-content: center;
  gap: 8px;
  padding: 64px 24px;
  text-align: center;
  svg {
    color: var(--input-border);
  }
}

.loading {
  display: grid;
  gap: 12px;
  span {
    height: 56px;
    border-radius: 16px;
    background: var(--tonal);
  }
}

.facts {
  > div {
    display: grid;
    grid-template-columns: minmax(88px, 1fr) 2fr;
    gap: 12px;
    padding: 8px 0;
    border-top: 1px solid var(--card-border);
  }
  > div:last-child {
    padding-bottom: 0;
  }
  dt {
    color: var(--secondary-text);
  }
  dd {
    font-weight: 500;
    overflow-wrap: anywhere;
  }
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(168px, 1fr));
  gap: 12px;
}
.photo {
  > button {
    display: block;
    width: 100%;
    aspect-ratio: 4 / 3;
    padding: 0;
    overflow: hidden;
    border: 1px solid var(--card-border);
    border-radius: 12px;
    background: var(--tonal);
    color: var(--text);
  }
  > button img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
  figcaption {
    margin-top: 4px;
    font-size: 13px;
    line-height: 18px;
  }
}

.timeline li {
  position: relative;
  padding: 0 0 16px 28px;
  &::before {
    content: '';
    position: absolute;
    top: 14px;
    bottom: -6px;
    left: 5px;
    width: 2px;
    background: var(--card-border);
  }
  &::after {
    content: '';
    position: absolute;
    top: 4px;
    left: 0;
    width: 12px;
    height: 12px;
    border-radius: 6px;
    background: var(--input-border);
  }
  &:last-child {
    padding-bottom: 0;
  }
  &:last-child::before {
    content: none;
  }
  &:last-child::after {
    background: var(--link);
  }
}

.photo .release {
  gap: 8px;
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--card-border);
}
.photos.large {
  grid-template-columns: repeat(3, minmax(0, 1fr));
}

.picker {
  max-height: calc(100vh - 170px);
  padding: 4px;
  overflow-y: auto;
  :is(button, a) {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 2px;
    width: 100%;
    padding: 10px 12px;
    border: 0;
    border-radius: 12px;
    background: none;
    color: var(--text);
    font-weight: 400;
    text-align: left;
    text-decoration: none;
    outline-offset: -2px;
  }
  :is(button, a):hover {
    background: var(--tonal);
  }
  :is(button, a)[aria-current='true'] {
    background: var(--brand-tint);
  }
}
.page-header .notice {
  padding: 6px 12px;
}
