import type { ApplianceCategory } from './enumerations';

/** Keys of the `orderEditor.faults` catalogue that the editor suggests for each category. */
export const COMMON_FAULTS = {
  fridge: ['noCooling', 'icesUp', 'leaks', 'noisy', 'runsConstantly', 'noPower'],
  washer: ['noDrain', 'noSpin', 'leaks', 'noisy', 'noHeat', 'noFill', 'doorStuck', 'noPower'],
  dishwasher: ['noDrain', 'washesPoorly', 'noHeat', 'leaks', 'noFill', 'noPower'],
  stove: ['burnerFails', 'noIgnition', 'tripsBreaker', 'controlsFail', 'noPower'],
  oven: ['noHeat', 'heatsUnevenly', 'tripsBreaker', 'controlsFail', 'noPower'],
  air_conditioner: ['noCooling', 'drips', 'noisy', 'smells', 'noHeat', 'noPower'],
  water_heater: ['noHeat', 'leaks', 'tripsBreaker', 'noisy', 'noPower'],
  coffee_machine: ['noCoffee', 'leaks', 'noGrind', 'noFroth', 'noHeat', 'noPower'],
  tv: ['noPicture', 'noSound', 'screenLines', 'turnsOff', 'noPower'],
  vacuum: ['weakSuction', 'noCharge', 'noisy', 'turnsOff', 'noPower'],
  other: ['noPower', 'leaks', 'noisy', 'noHeat', 'tripsBreaker'],
} as const satisfies Record<ApplianceCategory, readonly string[]>;
