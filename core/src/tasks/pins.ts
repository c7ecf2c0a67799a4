import type { TaskLocations, TaskPin } from '../schemas/tasks';

/** Returns one pin per postcode, with the number of tasks there. */
export function groupIntoPins({ areaPostcodes, areaNames, areaLats, areaLngs }: TaskLocations): TaskPin[] {
  const pins = new Map<string, TaskPin>();
  for (const [index, areaPostcode] of areaPostcodes.entries()) {
    pins.set(areaPostcode, {
      areaPostcode,
      areaName: areaNames[index] ?? '',
      areaLat: areaLats[index] ?? 0,
      areaLng: areaLngs[index] ?? 0,
      taskCount: (pins.get(areaPostcode)?.taskCount ?? 0) + 1,
    });
  }
  return [...pins.values()];
}
