type WaterFault =
  | 'water_fill'
  | 'hot_water_fill'
  | 'inlet_too_hot'
  | 'inlet_too_cold'
  | 'overfill'
  | 'level_sensor'
  | 'flow_meter'
  | 'water_diverter'
  | 'drain_pump'
  | 'water_heating'
  | 'heater_relay'
  | 'water_overheating'
  | 'water_temperature_sensor'
  | 'excess_foam'
  | 'dispenser'
  | 'door_open';

type WasherFault =
  | 'washer_drain'
  | 'washer_leak'
  | 'washer_door_lock'
  | 'door_unlock'
  | 'drum_motor'
  | 'motor_overload'
  | 'motor_driver'
  | 'tachometer'
  | 'clutch'
  | 'unbalanced_load'
  | 'excess_load'
  | 'low_spin_speed'
  | 'vibration_sensor'
  | 'reed_switch'
  | 'drying_heater'
  | 'drying_fan'
  | 'steam_generator';

type DishwasherFault =
  | 'dishwasher_drain'
  | 'dishwasher_leak'
  | 'dishwasher_filter'
  | 'circulation_pump'
  | 'spray_reflector'
  | 'turbidity_sensor';

type FridgeFault =
  | 'compressor'
  | 'refrigerant_circuit'
  | 'condenser_fan'
  | 'freezer_fan'
  | 'fridge_fan'
  | 'defrost_heater'
  | 'defrost_sensor'
  | 'freezer_sensor'
  | 'fridge_sensor'
  | 'ambient_sensor'
  | 'humidity_sensor'
  | 'fridge_door_open'
  | 'ice_maker'
  | 'ice_maker_fan'
  | 'ice_pipe_heater'
  | 'autofill_overflow';

type OvenFault =
  | 'oven_sensor'
  | 'oven_heating'
  | 'oven_overheating'
  | 'oven_door_lock'
  | 'cooling_fan'
  | 'convection_fan'
  | 'meat_probe'
  | 'cooktop_sensor'
  | 'griddle_heating';

type ElectronicsFault =
  | 'control_board'
  | 'control_memory'
  | 'communication'
  | 'control_panel'
  | 'supply_voltage'
  | 'power_interruption';

/** Displayed like an error, although nothing is broken. */
type StatusFault =
  | 'control_lock'
  | 'cleaning_reminder'
  | 'drum_not_empty'
  | 'cycle_interrupted'
  | 'calibration'
  | 'cooling_down'
  | 'heating_delay'
  | 'hot_cooktop'
  | 'sabbath_mode';

/** Each fault type has a title, an explanation and first checks in `i18n/<language>/faults`. */
export type FaultType =
  | WaterFault
  | WasherFault
  | DishwasherFault
  | FridgeFault
  | OvenFault
  | ElectronicsFault
  | StatusFault;
