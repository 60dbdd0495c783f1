.opener {
  padding: 4px;
  border: 0;
  background: none;
  color: var(--link);
  font-weight: 500;
  cursor: pointer;
  &:hover {
    text-decoration: underline;
  }
}
.trace {
  margin: 0;
  padding: 12px;
  border-radius: 12px;
  background: var(--tonal);
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  user-select: all;
}

.reports {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}
