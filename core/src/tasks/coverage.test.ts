import { expect, test } from 'vitest';
import { getHourlyCoverage } from './coverage';

const atTime = (time: string) => `2027-06-12T${time}:00.000Z`;
const createSlot = (start: string, end: string) => ({ slotStart: atTime(start), slotEnd: atTime(end) });

test('an hour counts the fewest volunteers present during it', () => {
  const occupiedSlots = [
    createSlot('10:00', '11:30'),
    createSlot('10:00', '10:30'),
    createSlot('10:30', '11:00'),
  ];

  const hours = getHourlyCoverage({ startsAt: atTime('10:00'), endsAt: atTime('12:00'), occupiedSlots });

  expect(hours.map((hour) => hour.volunteerCount)).toEqual([2, 0]);
});

test('the last hour ends with the task', () => {
  const hours = getHourlyCoverage({ startsAt: atTime('10:00'), endsAt: atTime('11:30'), occupiedSlots: [] });

  expect(hours).toMatchObject([createSlot('10:00', '11:00'), createSlot('11:00', '11:30')]);
});
