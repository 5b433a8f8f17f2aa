import type { components } from '../../types/api';

export function useWorkspace(): components['schemas']['Workspace'] {
  throw new Error('useWorkspace requires a signed-in account');
}
