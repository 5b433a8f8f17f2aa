import type { ApplianceCategory } from '../../domain/enumerations';
import type { IconName } from './Icon';

const APPLIANCE_ICONS: Record<ApplianceCategory, IconName> = {
  fridge: 'fridge-outline',
  washer: 'washing-machine',
  dishwasher: 'dishwasher',
  air_conditioner: 'air-conditioner',
  stove: 'stove',
  oven: 'toaster-oven',
  water_heater: 'water-boiler',
  coffee_machine: 'coffee-maker-outline',
  tv: 'television',
  vacuum: 'vacuum-outline',
  other: 'tools',
};

export function getApplianceIcon(category: ApplianceCategory | null | undefined): IconName {
  return APPLIANCE_ICONS[category ?? 'other'];
}
