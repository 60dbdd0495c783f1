import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import useSWR from 'swr';

const TYPING_PAUSE_MS = 300;

/** The sites of the earlier offers of the shipper that the form names. */
export function useEarlierSites() {
  const typed = useWatch({ name: 'shipperName' }).trim();
  const [shipper, setShipper] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setShipper(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);
  return (
    useSWR(shipper ? `/ops/sites?${new URLSearchParams({ shipper })}` : null).data?.items ?? []
  );
}
