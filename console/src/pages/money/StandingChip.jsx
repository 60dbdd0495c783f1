import { standingOf } from '@freight/domain/money';
import { STANDING_TONES } from '@freight/domain/palette';
import { Chip } from '../../components/Chip';
import { useConsole } from '../../hooks/useConsole';

export function StandingChip({ account }) {
  const { format, today } = useConsole();
  const standing = standingOf(account, today);
  return <Chip tone={STANDING_TONES[standing]}>{format.label('accountStanding', standing)}</Chip>;
}
