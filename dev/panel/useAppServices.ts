import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { PreviewServices } from '../browser/createPreviewServices';

const POLL_INTERVAL_MS = 250;

/** Runs `change` on the app's services, then renders the panel again. */
type ChangeServices = (change: (services: PreviewServices) => void) => void;

export interface ServicesProps {
  services: PreviewServices;
  onChange: ChangeServices;
}

/** Polls the services of the app in `iframeRef`. They are undefined while it launches. */
export function useAppServices(
  iframeRef: RefObject<HTMLIFrameElement | null>,
): [PreviewServices | undefined, ChangeServices] {
  // The fakes mutate in place, so each poll stores a new wrapper to cause a render.
  const [{ services }, setPollResult] = useState<{
    services?: PreviewServices;
  }>({});

  const pollServices = useCallback(() => {
    setPollResult({ services: iframeRef.current?.contentWindow?.tallybell });
  }, [iframeRef]);

  useEffect(() => {
    const intervalId = setInterval(pollServices, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [pollServices]);

  const changeServices: ChangeServices = change => {
    if (services) {
      change(services);
      pollServices();
    }
  };
  return [services, changeServices];
}
