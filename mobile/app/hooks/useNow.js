import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { trueNow } from '../content/format';
import { selectClockLead } from '../services/kernel/clock/selectors';

/** The true time, refreshed often enough for ages and expiry lines to stay true. */
export function useNow(everyMs = 30_000) {
  const [now, setNow] = useState(trueNow);
  const lead = useSelector(selectClockLead);
  const [knownLead, setKnownLead] = useState(lead);
  if (lead !== knownLead) {
    setKnownLead(lead);
    setNow(trueNow);
  }
  useEffect(() => {
    const timer = setInterval(() => setNow(trueNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
