// Not part of the catalog: the app loads one catalog at a time, but a template fills in all three languages.
export const taskTemplates = {
  quran: {
    title: 'Help children learn the Quran',
    description: 'Listen to children read and help them with their letters. An organiser leads the class.',
  },
  hall_cleaning: {
    title: 'Help clean the hall',
    description: 'Sweep, wipe the tables and put the chairs away. Everything you need will be there.',
  },
  children_science: {
    title: 'Science experiments with children',
    description: 'Help small groups try simple experiments. You do not need to be a scientist.',
  },
  children_outdoor: {
    title: 'A day outdoors with children',
    description: 'Help with games and keep the group together. Dress for the weather.',
  },
  bazaar_cooking: {
    title: 'Cook for the charity bazaar',
    description: 'Prepare, cook and pack food with us. There is a job for every level of cook.',
  },
  stall: {
    title: 'Look after a stall',
    description: 'Welcome visitors, serve them and keep the stall tidy. We will show you what to do.',
  },
  student_breakfast: {
    title: 'Make breakfast for students',
    description: 'Lay the tables, serve breakfast and tea to university students, and wash up afterwards.',
  },
  neighbour_help: {
    title: 'Lend a neighbour a hand',
    description:
      'Go with another volunteer to help with shopping or the garden, or to keep a neighbour company.',
  },
};
