export const electronicsFaults = {
  control_board: {
    title: 'Control board',
    explanation: 'The control board reports a fault of its own.',
    checks: [
      'Cut the power for ten minutes and try again.',
      'Look for moisture, burnt tracks and swollen capacitors.',
      'Before replacing the board, check the loads that it drives for a short.',
    ],
  },
  control_memory: {
    title: 'Board memory or firmware',
    explanation: 'The board’s memory is corrupt, or is not programmed for this model.',
    checks: [
      'Cut the power for ten minutes and try again.',
      'Ask whether the board was replaced; a new one may need configuring.',
      'Reprogram it using the full model code from the nameplate, or replace it.',
    ],
  },
  communication: {
    title: 'No link between boards',
    explanation: 'Two electronic boards have stopped exchanging data.',
    checks: [
      'Cut the power for a few minutes and try again.',
      'Reseat the connectors between the boards; check the harness wherever it bends.',
      'Check that each board has its supply and is dry.',
    ],
  },
  control_panel: {
    title: 'Buttons or control panel',
    explanation: 'A button, the keypad or the selector is stuck or faulty.',
    checks: [
      'Clean and dry the panel, and try every control.',
      'Reseat the panel’s ribbon cable.',
      'Test the panel apart from the main board before replacing either.',
    ],
  },
  supply_voltage: {
    title: 'Supply voltage',
    explanation: 'The power supply is too low, too high, unstable or wrongly wired.',
    checks: [
      'Measure the voltage at the socket under load.',
      'Remove any extension lead; check the plug, the socket and the terminals.',
      'If the supply is good, check the mains filter and the board’s power stage.',
    ],
  },
  power_interruption: {
    title: 'Power was interrupted',
    explanation: 'The power went off while the appliance was running.',
    checks: [
      'Clear the code and start again.',
      'If it returns, check the plug, the socket, the breaker and the terminals.',
    ],
  },
};
