import { useDependencies } from '../../hooks/contexts';
import { createApiClient, type ApiClient } from '../../services/api/apiClient';

/** A client for the routes that need no session. */
export function useSignedOutApi(): ApiClient {
  return createApiClient(useDependencies());
}
