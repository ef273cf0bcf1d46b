import { useCallback, useEffect, useState } from 'react';
import { fetchBackendState } from './devApi';

const POLL_INTERVAL_MS = 1000;

function readPhoneState({ previewControls: controls, location }) {
  return (
    controls && {
      controls,
      settings: controls.getSettings(),
      notifications: controls.listNotifications(),
      systemCalls: controls.listSystemCalls(),
      openJobId: /^\/jobs\/([\w-]+)/.exec(location.pathname)?.[1],
    }
  );
}

/** Polls the app in the iframe `frameRef` and the backend. `phone` and `backend` are undefined while unavailable. */
export function usePreviewState(frameRef) {
  const [phone, setPhone] = useState();
  const [backend, setBackend] = useState();

  const refreshState = useCallback(() => {
    setPhone(readPhoneState(frameRef.current.contentWindow));
    fetchBackendState().then(setBackend, () => setBackend(undefined));
  }, [frameRef]);

  useEffect(() => {
    const timer = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshState]);

  return { phone, backend, refreshState };
}
