import { messageFor } from '@freight/domain/messages/index';
import { useFormState } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { useConsole } from '../../hooks/useConsole';
import { useRoad } from './useRoad';

/** Warns of a distance or a deadline as it is typed. After a refusal, the field itself says why. */
export function RoadFinding({ name }) {
  const { language } = useConsole().format;
  const { errors } = useFormState();
  const finding = useRoad().findings[name];
  if (!finding || errors[name]) return null;
  return <Notice tone="warning">{messageFor(finding.code, language, finding)}.</Notice>;
}
