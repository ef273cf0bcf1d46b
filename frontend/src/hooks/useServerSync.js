import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { startServerSync } from '../services/serverSync';

export function useServerSync() {
  const queryClient = useQueryClient();
  const { token } = useSession().session;
  useEffect(() => startServerSync(queryClient, token), [queryClient, token]);
}
