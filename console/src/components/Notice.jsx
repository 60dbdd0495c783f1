import { toneStyle } from './Chip';

export function Notice({ ref, tone, action, children }) {
  return (
    <div
      ref={ref}
      className="notice"
      style={toneStyle(tone)}
      role={tone === 'error' ? 'alert' : 'status'}
    >
      <span>{children}</span>
      {action}
    </div>
  );
}
