export const washerFaults = {
  washer_drain: {
    title: 'Does not drain',
    explanation: 'The water did not leave the tub in time.',
    checks: [
      'Drain the tub, then clean the pump filter.',
      'Check the drain hose, the trap and the hose from the tub to the pump.',
      'Check the pump’s impeller and measure its winding.',
      'If the tub is in fact empty, check the level sensor and its hose.',
    ],
  },
  washer_leak: {
    title: 'Water leak',
    explanation: 'The machine has detected that it is losing water.',
    checks: [
      'Dry the base, run a short cycle and find where the first drops appear.',
      'Inspect the door seal, the tub hoses, the dispenser and the pump.',
      'Check the hose of the level sensor for an air leak.',
    ],
  },
  washer_door_lock: {
    title: 'Door does not lock',
    explanation: 'The board gets no confirmation that the door or lid is locked.',
    checks: [
      'Check for trapped laundry, a worn hook and a sagging hinge.',
      'Test the lock and look for burnt contacts.',
      'Check the wiring and whether the board powers the lock.',
    ],
  },
  door_unlock: {
    title: 'Door does not unlock',
    explanation: 'The lock stays closed after the cycle.',
    checks: [
      'Make sure the tub is empty, then unplug the machine for a few minutes.',
      'Take any load off the door or lid and use the emergency release.',
      'Test the lock, and see whether the board keeps it powered.',
    ],
  },
  drum_motor: {
    title: 'Drum motor',
    explanation: 'The motor does not turn the drum as the board commands.',
    checks: [
      'Turn the drum by hand and check the belt, if there is one.',
      'Check the brushes, if it has them, and the motor connector.',
      'Measure the windings and the speed sensor, then check the motor driver.',
    ],
  },
  motor_overload: {
    title: 'Motor overload',
    explanation: 'The motor has stalled, overheated or drawn an abnormal current.',
    checks: [
      'Let it cool, then try with an empty drum.',
      'Turn the drum by hand: look for a trapped object or seized bearings.',
      'Measure the windings and check the speed or Hall sensor and its wiring.',
    ],
  },
  motor_driver: {
    title: 'Motor triac or inverter',
    explanation: 'The circuit that powers the motor is faulty or has lost control of its speed.',
    checks: [
      'Measure the windings and their insulation before replacing any board.',
      'Check the motor harness and the speed sensor.',
      'Inspect the triac or the inverter. Its capacitors stay charged after unplugging.',
    ],
  },
  tachometer: {
    title: 'Motor speed sensor',
    explanation: 'The speed signal from the motor is missing or erratic.',
    checks: [
      'Check that the sensor and its magnet are firmly in place.',
      'Measure the tacho coil, or check the Hall sensor’s pulses while turning the drum.',
      'Check the wiring, and that the motor itself turns.',
    ],
  },
  clutch: {
    title: 'Clutch',
    explanation: 'The drive cannot switch between washing and spinning, or is jammed.',
    checks: [
      'Look for an object between the pulsator and the drum.',
      'Check the clutch motor and its position sensor.',
      'Inspect the coupling for worn teeth.',
    ],
  },
  unbalanced_load: {
    title: 'Unbalanced load',
    explanation: 'The machine could not spread the laundry evenly enough to spin.',
    checks: [
      'Spread the load out, or try a spin with an empty drum.',
      'Check the levelling and that the transit bolts are out.',
      'Check the dampers, the springs and the bearings.',
    ],
  },
  excess_load: {
    title: 'Too much laundry',
    explanation: 'The load is heavier than the machine can wash.',
    checks: [
      'Take some laundry out and start again.',
      'If the code shows with a small load, check that the drum turns freely.',
    ],
  },
  low_spin_speed: {
    title: 'Spin is too slow',
    explanation: 'The final spin did not get up to speed.',
    checks: [
      'Try a spin with an empty drum to rule out imbalance.',
      'Check that the water drains quickly and there is no foam.',
      'Check the dampers, the belt and the motor.',
    ],
  },
  vibration_sensor: {
    title: 'Vibration sensor',
    explanation: 'The board gets no valid signal from the vibration sensor.',
    checks: [
      'Unplug the machine for a few minutes and try again.',
      'Check the sensor’s mounting and connector.',
      'Look for chafed wires where the tub moves.',
    ],
  },
  reed_switch: {
    title: 'Reed switch',
    explanation: 'A magnetic switch, usually the one at the detergent drawer, does not close.',
    checks: [
      'Close the drawer and check that its magnet is in place.',
      'Test the switch with a magnet and check its wiring.',
    ],
  },
  drying_heater: {
    title: 'Drying heater',
    explanation: 'The drying circuit does not heat, or has overheated.',
    checks: [
      'Clear lint from the air duct and check that the fan runs.',
      'Measure the drying element and its thermal cut-outs.',
      'Check the drying temperature sensor.',
    ],
  },
  drying_fan: {
    title: 'Drying fan',
    explanation: 'The fan of the washer-dryer does not turn properly.',
    checks: [
      'Clear lint from the impeller and turn it by hand.',
      'Check the connector and measure the fan motor.',
    ],
  },
  steam_generator: {
    title: 'Steam generator',
    explanation: 'The machine produces no steam.',
    checks: [
      'Check that water reaches the generator and that it is free of scale.',
      'Measure its heater, thermal fuse and sensor.',
    ],
  },
};
