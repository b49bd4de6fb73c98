/** Rough running wattages, offered as a starting point. An appliance's nameplate is the authority. */
export const TYPICAL_LOADS: readonly { readonly name: string; readonly watts: number }[] = [
  { name: 'Space heater', watts: 1500 },
  { name: 'Kettle', watts: 1500 },
  { name: 'Microwave', watts: 1200 },
  { name: 'Toaster', watts: 1100 },
  { name: 'Hair dryer', watts: 1800 },
  { name: 'Fridge', watts: 700 },
  { name: 'Dishwasher', watts: 1400 },
  { name: 'Washer', watts: 1200 },
  { name: 'Electric dryer', watts: 5000 },
  { name: 'Water heater', watts: 4500 },
  { name: 'Car charger', watts: 7200 },
  { name: 'Computer', watts: 300 },
  { name: 'TV', watts: 150 },
  { name: 'LED light', watts: 10 },
];
