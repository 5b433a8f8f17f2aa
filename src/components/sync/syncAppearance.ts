import type { SyncState } from '../../hooks/sync/useSyncSummary';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

export const SYNC_APPEARANCE: Record<SyncState, { icon: IconName; tone: Tone }> = {
  upToDate: { icon: 'cloud-check-outline', tone: 'success' },
  waiting: { icon: 'cloud-upload-outline', tone: 'primary' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  failing: { icon: 'cloud-alert-outline', tone: 'warning' },
  rejected: { icon: 'cloud-alert-outline', tone: 'danger' },
};
