export const dishwasherFaults = {
  dishwasher_drain: {
    title: 'Does not drain',
    explanation: 'The dishwasher did not pump its water out as expected.',
    checks: [
      'Clean the filters and the sump.',
      'Look for glass in the drain pump, and seat its cover firmly.',
      'Check the drain hose, the non-return valve and the sink trap.',
      'Measure the pump and see whether it gets power.',
    ],
  },
  dishwasher_leak: {
    title: 'Leak protection tripped',
    explanation: 'Water has leaked or overflowed, usually into the base of the dishwasher.',
    checks: [
      'Close the tap, dry the base and free the float or the leak sensor.',
      'Run a cycle with the side panels off and find the first drops.',
      'Inspect the sump seal, the door seal, the hoses and the pump; ask about foam.',
    ],
  },
  dishwasher_filter: {
    title: 'Clogged filter',
    explanation: 'Water passes through the filter or the sump too slowly.',
    checks: [
      'Wash the filters and clear the sump.',
      'Clean the spray arms.',
      'If water still stands in the tub, check the drain and circulation pumps.',
    ],
  },
  circulation_pump: {
    title: 'Circulation pump',
    explanation: 'The wash pump does not run, or its control circuit is faulty.',
    checks: [
      'Check that the impeller turns freely.',
      'Measure the windings and look for traces of water on the motor.',
      'Check the harness and the pump’s driver on the board.',
    ],
  },
  spray_reflector: {
    title: 'WaterWall reflector',
    explanation: 'The moving spray reflector does not travel along its rail.',
    checks: [
      'Remove any dish that blocks it, and clip the reflector back on.',
      'Check its drive motor and position sensor.',
    ],
  },
  turbidity_sensor: {
    title: 'Turbidity sensor',
    explanation: 'The sensor that measures how dirty the water is gives no valid signal.',
    checks: ['Clean grease and scale off the sensor’s lens.', 'Check its connector and wiring.'],
  },
};
