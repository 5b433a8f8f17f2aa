import type { OrderStatus } from '../../domain/enumerations';
import type { Tone } from '../../theme/colors';
import type { IconName } from './Icon';

interface StatusAppearance {
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCE: Record<OrderStatus, StatusAppearance> = {
  new: { tone: 'neutral', icon: 'phone-incoming' },
  scheduled: { tone: 'primary', icon: 'calendar-check' },
  in_progress: { tone: 'warning', icon: 'wrench' },
  waiting_parts: { tone: 'waiting', icon: 'package-variant-closed' },
  done: { tone: 'success', icon: 'check-bold' },
  cancelled: { tone: 'danger', icon: 'cancel' },
};
