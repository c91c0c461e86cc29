export const LONDON = { cityName: 'London', latitude: 51.51, longitude: -0.13, timeZone: 'Europe/London' };
export const SYDNEY = { cityName: 'Sydney', latitude: -33.87, longitude: 151.22, timeZone: 'Australia/Sydney' };
export const TROMSO = { cityName: 'Tromsø', latitude: 69.65, longitude: 18.96, timeZone: 'Europe/Oslo' };
