export const spacecraftMessages = {
  trackerChoice: 'What to track',
  station: 'Station',
  probes: 'Probes',
};
