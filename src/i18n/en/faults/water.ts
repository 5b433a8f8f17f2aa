export const waterFaults = {
  water_fill: {
    title: 'Does not fill with water',
    explanation:
      'The water did not reach its level in time, or the inlet is not working as it should.',
    checks: [
      'Open the tap fully and check the pressure at the end of the hose.',
      'Clean the inlet mesh; look for a kinked hose or a tripped aquastop.',
      'Measure the inlet valve coil and see whether it gets power during a fill.',
      'Make sure the water is not siphoning out through a low drain hose.',
    ],
  },
  hot_water_fill: {
    title: 'No hot water intake',
    explanation: 'The machine gets too little water through its hot inlet.',
    checks: [
      'Check that the hot tap is open and connected.',
      'Clean the mesh of the hot inlet.',
      'Measure the coil of the hot water valve.',
    ],
  },
  inlet_too_hot: {
    title: 'Incoming water is too hot',
    explanation:
      'The supply is hotter than the machine expects, usually because a hose is on the wrong tap.',
    checks: [
      'Trace each hose to its tap; swap them if hot and cold are crossed.',
      'Measure the water temperature at the tap.',
      'If the supply is right, measure the temperature sensor.',
    ],
  },
  inlet_too_cold: {
    title: 'Incoming water is too cold',
    explanation: 'This model expects a hot supply, and the water stayed too cool.',
    checks: [
      'Run the nearest hot tap until it is hot, then start again.',
      'Check that the hose is on the hot line, and the home’s water heater setting.',
      'Measure the heating element.',
    ],
  },
  overfill: {
    title: 'Too much water',
    explanation: 'The water rose above the highest allowed level.',
    checks: [
      'Unplug the machine: if it keeps filling, the inlet valve is stuck open.',
      'Clear the hose and the air chamber of the level sensor, and look for cracks.',
      'Rule out heavy foam, then test the level sensor.',
    ],
  },
  level_sensor: {
    title: 'Water level sensor',
    explanation: 'The level signal is missing or does not match what the machine is doing.',
    checks: [
      'Clear the sensor’s hose and air chamber, or free its float. Take the hose off the sensor before blowing through it.',
      'Check the connector and the wiring to the board.',
      'Watch whether the signal changes as the machine fills and drains.',
    ],
  },
  flow_meter: {
    title: 'Water flow meter',
    explanation:
      'The flow meter counts too few pulses: either little water is coming or the meter sticks.',
    checks: [
      'Check the supply pressure and the filters.',
      'See whether the impeller turns freely and is free of scale.',
      'Check the meter’s connector and its pulses during a fill.',
    ],
  },
  water_diverter: {
    title: 'Water diverter',
    explanation: 'The mechanism that directs the water does not reach its position.',
    checks: [
      'Look for scale or debris that jams the diverter.',
      'Measure its motor and check its position switch.',
      'Check the wiring to the board.',
    ],
  },
  drain_pump: {
    title: 'Drain pump or its circuit',
    explanation: 'The drain pump does not run, or the board cannot switch it.',
    checks: [
      'Check that the impeller turns and has no play.',
      'Measure the winding and check the connector.',
      'See whether the pump gets power during a drain; if not, check its relay or triac.',
    ],
  },
  water_heating: {
    title: 'Water does not heat',
    explanation: 'The water warms too slowly or not at all, or the heating circuit is faulty.',
    checks: [
      'Measure the element’s resistance and its insulation to the body.',
      'Look for burnt terminals and heavy scale.',
      'Check the temperature sensor, then the heater relay on the board.',
    ],
  },
  heater_relay: {
    title: 'Heater relay',
    explanation: 'The board’s heater relay does not switch on, or is stuck on.',
    checks: [
      'Measure the element and its insulation first: a shorted one ruins the new relay too.',
      'Check the wiring of the heater and of the level switch that enables it.',
      'Inspect the relay contacts and its solder joints.',
    ],
  },
  water_overheating: {
    title: 'Overheating',
    explanation: 'The water or the heater got hotter than allowed.',
    checks: [
      'Compare the sensor’s reading with a thermometer.',
      'Check whether the heater stays powered when it should be off.',
      'Look for scale on the element and for too little water around it.',
    ],
  },
  water_temperature_sensor: {
    title: 'Water temperature sensor',
    explanation: 'The thermistor is open, shorted or reads out of range.',
    checks: [
      'Measure it cold and in warm water: the resistance must change smoothly.',
      'Check the connector for corrosion and the wires for breaks.',
      'If both are good, check the sensor input on the board.',
    ],
  },
  excess_foam: {
    title: 'Too much foam',
    explanation: 'Foam is getting in the way of washing or draining.',
    checks: [
      'Ask which detergent was used, and how much.',
      'Run a rinse with no load and no detergent.',
      'If the code returns with no foam, check the levelling, the drain and the level sensor.',
    ],
  },
  dispenser: {
    title: 'Dispenser',
    explanation: 'The detergent or rinse aid dispenser is not in position or does not work.',
    checks: [
      'Seat the drawer or the cartridge, and see that nothing blocks the lid.',
      'Wash out dried detergent.',
      'Check the dispenser’s actuator or switch, and its connector.',
    ],
  },
  door_open: {
    title: 'Door or lid is open',
    explanation: 'The machine sees a door or its lid as open.',
    checks: [
      'Remove anything caught in the door and close it until it clicks.',
      'Check that the hook meets the latch and the hinges have not sagged.',
      'Test the door switch and its wiring.',
    ],
  },
};
