export const bootstrapMessages = {
  tabs: { Home: 'Home', Learn: 'Learn', Explore: 'Explore', Rewards: 'Rewards' },
  crashTitle: 'Tycho hit a bump',
  crashText: 'Something went wrong on that screen. Your progress is safe.',
  restart: 'Back to the start',
  acknowledge: 'OK',
  stillUnsaved: "That didn't work. The device may still be full.",
};

export const STORAGE_PROBLEM_MESSAGES = {
  restored: {
    title: 'We repaired some saved data',
    description: 'Part of it was damaged, so Orbitling loaded the last good copy.',
  },
  unreadable: {
    title: "Some saved data can't be read",
    description: 'That part starts fresh, and the damaged copy is kept. Everything else is safe.',
  },
  newer: {
    title: 'Orbitling needs an update',
    description: "Some data comes from a newer version. It is safe, but changes to it won't be saved until you update.",
  },
  unsaved: {
    title: "Progress isn't saved yet",
    description: 'This device may be full. Free up some space, then try again before you close Orbitling.',
  },
};
