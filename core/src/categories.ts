export const CATEGORIES = [
  'quran',
  'hall_cleaning',
  'children_science',
  'children_outdoor',
  'bazaar_cooking',
  'stall',
  'student_breakfast',
  'neighbour_help',
] as const;
export type Category = (typeof CATEGORIES)[number];
