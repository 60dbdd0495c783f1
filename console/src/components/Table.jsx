/** A column is `{title, cell(row), alignsRight?}`. */
export function Table({ label, columns, rows }) {
  const classOf = (column) => (column.alignsRight ? 'right' : undefined);
  return (
    <div className="card table-frame">
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map((column, place) => (
              <th key={place} scope="col" className={classOf(column)}>
                {column.title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id}>
              {columns.map((column, place) => (
                <td key={place} className={classOf(column)}>
                  {column.cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A value with a quieter second line. */
export function TwoLines({ detail, children }) {
  return (
    <>
      <div>{children}</div>
      <div className="muted small">{detail}</div>
    </>
  );
}
