export const fridgeFaults = {
  compressor: {
    title: 'Compressor',
    explanation: 'The compressor does not start or draws an abnormal current.',
    checks: [
      'Check the mains voltage and clean the condenser.',
      'Test the start relay or the inverter board.',
      'Measure the windings and their insulation, then the running current.',
    ],
  },
  refrigerant_circuit: {
    title: 'Refrigerant leak or restriction',
    explanation: 'The sealed system is not cooling as it should.',
    checks: [
      'Read the refrigerant type on the nameplate first: R600a is flammable.',
      'Look at the frost pattern on the evaporator, and for oil at the joints.',
      'Use a leak detector and gauges to tell a leak from a blockage.',
    ],
  },
  condenser_fan: {
    title: 'Condenser fan',
    explanation: 'The fan beside the compressor does not turn, or does not report its speed.',
    checks: [
      'Clear dust and anything that blocks the blades.',
      'Check the connector, the fan’s supply and its speed signal.',
    ],
  },
  freezer_fan: {
    title: 'Freezer fan',
    explanation: 'The evaporator fan in the freezer does not turn.',
    checks: [
      'Look for ice around the blades; if there is any, check the defrost system and its drain.',
      'Turn the fan by hand.',
      'With the door switch closed, check the fan’s supply and speed signal.',
    ],
  },
  fridge_fan: {
    title: 'Fridge compartment fan',
    explanation: 'The fan in the fresh food compartment does not turn.',
    checks: [
      'Ask whether the door was left open, and check its seal.',
      'Thaw any ice around the fan and clear the drain.',
      'With the door switch closed, check the fan’s supply and speed signal.',
    ],
  },
  defrost_heater: {
    title: 'Defrost does not finish',
    explanation: 'The evaporator did not warm up during a defrost.',
    checks: [
      'Measure the defrost heater and the thermal fuse.',
      'Check the defrost sensor and clear the drain.',
      'Force a defrost and see whether the board powers the heater.',
    ],
  },
  defrost_sensor: {
    title: 'Defrost sensor',
    explanation: 'The sensor on the evaporator is open, shorted or out of range.',
    checks: [
      'Thaw the evaporator and check the sensor’s clip and connector.',
      'Compare its resistance with the service table, in ice water too.',
    ],
  },
  freezer_sensor: {
    title: 'Freezer temperature sensor',
    explanation: 'The board sees a break or a short in the freezer’s air sensor.',
    checks: [
      'Measure it from the board connector and compare with the service table.',
      'Look for moisture in its connector and for damaged wires.',
    ],
  },
  fridge_sensor: {
    title: 'Fridge temperature sensor',
    explanation: 'The board sees a break or a short in the fresh food compartment’s sensor.',
    checks: [
      'Measure it from the board connector and compare with the service table.',
      'Look for moisture in its connector and for damaged wires.',
    ],
  },
  ambient_sensor: {
    title: 'Room temperature sensor',
    explanation: 'The board sees a break or a short in the sensor outside the cabinet.',
    checks: [
      'Check its connector, often under a top hinge cover.',
      'Compare its resistance with the service table.',
    ],
  },
  humidity_sensor: {
    title: 'Humidity sensor',
    explanation: 'The board gets no valid reading of the room’s humidity.',
    checks: [
      'Check its connector, often under a top hinge cover.',
      'Look for corrosion on the sensor and check its supply.',
    ],
  },
  fridge_door_open: {
    title: 'Door does not close',
    explanation: 'A door is ajar or its seal lets warm air in.',
    checks: [
      'Move any food or drawer that holds the door.',
      'Check the seal all round with a strip of paper.',
      'Check the hinges, the levelling and the door switch.',
    ],
  },
  ice_maker: {
    title: 'Ice maker',
    explanation: 'The ice maker or its sensor is not working.',
    checks: [
      'Thaw any ice that jams the mechanism.',
      'Check its connector and measure its sensor.',
      'Run the ice maker’s test cycle.',
    ],
  },
  ice_maker_fan: {
    title: 'Ice compartment fan',
    explanation: 'The fan that cools the ice maker does not turn.',
    checks: [
      'Thaw the fan and its duct, and check the compartment’s seal.',
      'Check the connector, the fan’s supply and its speed signal.',
    ],
  },
  ice_pipe_heater: {
    title: 'Ice maker fill pipe heater',
    explanation: 'The heater that keeps the fill pipe from freezing is faulty.',
    checks: ['Look for an ice plug in the pipe.', 'Measure the heater and check its connector.'],
  },
  autofill_overflow: {
    title: 'Water pitcher overflow',
    explanation: 'There is water under the automatically filled pitcher.',
    checks: [
      'Dry the holder and seat the pitcher firmly.',
      'Check the pitcher for cracks and the fill valve for drips.',
    ],
  },
};
