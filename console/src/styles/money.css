.statement {
  td {
    padding: 8px;
    overflow-wrap: anywhere;
  }
  td.right {
    width: 1%;
  }
  .button {
    color: var(--link);
  }
  .sum td {
    background: var(--page);
    font-weight: 600;
  }
  .balance td {
    border-top-color: var(--input-border);
    background: none;
    font-size: 18px;
  }
}

.due-sum strong {
  font-size: 24px;
  line-height: 30px;
}

:is(th, td):has(> .tick) {
  width: 44px;
  padding: 0 0 0 8px;
}
.tick {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  cursor: pointer;
  input {
    width: 20px;
    height: 20px;
    min-height: 0;
    margin: 0;
    accent-color: var(--link);
  }
}
