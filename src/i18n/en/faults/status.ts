export const statusFaults = {
  control_lock: {
    title: 'Lock is on',
    explanation: 'Not a fault: the child lock or a similar lock is active.',
    checks: [
      'Hold the button marked with a lock or a key for a few seconds.',
      'If it stays on, check for a stuck button.',
    ],
  },
  cleaning_reminder: {
    title: 'Cleaning reminder',
    explanation: 'Not a fault: the machine asks for a hot cleaning cycle.',
    checks: [
      'Run the drum cleaning cycle, or the hottest one, with no laundry.',
      'Clean the door seal, the dispenser and the pump filter.',
    ],
  },
  drum_not_empty: {
    title: 'Laundry in the drum',
    explanation: 'Not a fault: the cleaning cycle needs an empty drum.',
    checks: [
      'Empty the drum and restart the cycle.',
      'If it was empty, check that it turns freely.',
    ],
  },
  cycle_interrupted: {
    title: 'Cycle was stopped',
    explanation: 'Not a fault: someone paused or cancelled the programme.',
    checks: [
      'Let the machine drain and stop, then start again.',
      'If it stops by itself, check the buttons.',
    ],
  },
  calibration: {
    title: 'Calibration mode',
    explanation: 'Not a fault: the appliance is in its calibration mode.',
    checks: [
      'Let the calibration finish, or cancel it.',
      'If the mode stays on, cut the power for a minute.',
    ],
  },
  cooling_down: {
    title: 'Cooling down',
    explanation: 'Not a fault: the machine is hot inside and is cooling itself.',
    checks: [
      'Leave it switched on until the code clears.',
      'If the code shows on a cold machine, check the temperature sensors.',
    ],
  },
  heating_delay: {
    title: 'Heating the water',
    explanation: 'Not a fault: the cycle is waiting for the water to heat.',
    checks: [
      'Let the cycle go on.',
      'If it never moves on, measure the element and the temperature sensor.',
    ],
  },
  hot_cooktop: {
    title: 'Hot surface',
    explanation: 'Not a fault: the cooktop is still too hot to touch.',
    checks: [
      'Wait until it cools.',
      'If the sign shows on a cold cooktop, check the residual heat sensor.',
    ],
  },
  sabbath_mode: {
    title: 'Sabbath mode',
    explanation: 'Not a fault: this mode disables most buttons, lights and sounds.',
    checks: [
      'Switch it off with the key combination in the model’s manual.',
      'A power cut may not clear it.',
    ],
  },
};
