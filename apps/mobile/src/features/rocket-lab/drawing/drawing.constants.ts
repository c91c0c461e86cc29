export const ROCKET_COLORS = {
  hull: '#FFFFFF',
  band: '#343B86',
  nozzle: '#6B73B8',
  window: '#171B4D',
  glass: '#BDEBFF',
  rim: '#C9CDF3',
  fuel: '#FFC83D',
  shadow: '#2A167026',
  highlight: '#FFFFFF59',
};
