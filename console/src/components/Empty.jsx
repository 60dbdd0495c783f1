export function Empty({ icon: Icon, title, children }) {
  return (
    <div className="empty">
      <Icon size={40} />
      <h2>{title}</h2>
      <p className="muted">{children}</p>
    </div>
  );
}
