import { toneStyle } from './Chip';

export function Notice({ tone, action, children }) {
  return (
    <div className="notice" style={toneStyle(tone)} role={tone === 'error' ? 'alert' : 'status'}>
      <span>{children}</span>
      {action}
    </div>
  );
}
