export const ovenFaults = {
  oven_sensor: {
    title: 'Oven temperature sensor',
    explanation: 'The sensor or its wiring is open, shorted or out of range.',
    checks: [
      'Measure the cold sensor and compare with the service table.',
      'Look for heat damage on its connector and wires.',
      'If both are good, check the sensor input on the board.',
    ],
  },
  oven_heating: {
    title: 'Oven does not heat properly',
    explanation: 'The oven’s temperature does not follow the setting.',
    checks: [
      'Electric: measure the elements and check every supply phase. Gas: check the supply and the igniter.',
      'Check the thermal cut-out and the temperature sensor.',
      'Check the heating relays on the board.',
    ],
  },
  oven_overheating: {
    title: 'Oven overheats',
    explanation: 'The oven got hotter than its safety limit.',
    checks: [
      'If it heats while switched off, cut the power: a relay is stuck.',
      'Measure the temperature sensor.',
      'Check the cooling fan and the vents.',
    ],
  },
  oven_door_lock: {
    title: 'Oven door lock',
    explanation: 'The self-clean lock does not reach or report its position.',
    checks: [
      'Let the oven cool, then check that the latch moves freely.',
      'Test the lock motor, its switches and their wiring.',
    ],
  },
  cooling_fan: {
    title: 'Cooling fan',
    explanation: 'The fan that cools the electronics is blocked, slow or not running.',
    checks: [
      'Clear the vents and check the gaps around a built-in oven.',
      'Turn the fan by hand and measure its motor.',
      'Check its speed sensor and wiring.',
    ],
  },
  convection_fan: {
    title: 'Convection fan',
    explanation: 'The fan inside the oven does not turn properly.',
    checks: [
      'Check that the blade is tight and clears its cover.',
      'Measure the motor and see whether it gets power.',
    ],
  },
  meat_probe: {
    title: 'Meat probe',
    explanation: 'The food probe or its socket gives an impossible reading.',
    checks: [
      'Unplug the probe and see whether the code clears.',
      'Clean and dry the socket, then measure the probe.',
    ],
  },
  cooktop_sensor: {
    title: 'Cooktop temperature sensor',
    explanation: 'The sensor of a cooking zone or of the griddle reads out of range.',
    checks: [
      'Let the cooktop cool, then cut the power for a minute.',
      'Check the sensor’s connector and compare its resistance with the service table.',
    ],
  },
  griddle_heating: {
    title: 'Griddle does not heat properly',
    explanation: 'The griddle’s temperature does not follow the setting.',
    checks: [
      'Check that the griddle is seated and its contacts are clean.',
      'Measure its element and its sensor.',
    ],
  },
};
