import { STATUS_TONES, tones } from '@freight/domain/palette';
import { useConsole } from '../hooks/useConsole';

export const toneStyle = (tone) => ({ color: tones[tone].text, background: tones[tone].tint });

export function Chip({ tone, children }) {
  return (
    <span className="chip" style={toneStyle(tone)}>
      {children}
    </span>
  );
}

export function StatusChip({ status }) {
  const { format } = useConsole();
  return <Chip tone={STATUS_TONES[status] ?? 'neutral'}>{format.label('status', status)}</Chip>;
}
