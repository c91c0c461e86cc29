export const WORLD_MESSAGES = {
  moon: {
    name: 'Moon',
    tagline: 'Craters and Earthlight',
    description:
      'Gray dust and round craters stretch to smooth hills. There is no air, so the sky is dark even by day. Blue Earth hangs overhead.',
  },
  mars: {
    name: 'Mars',
    tagline: 'Rusty red desert',
    description:
      'Rusty dunes roll between flat-topped hills. Dust turns the thin air butterscotch, and the Sun looks smaller than it does at home.',
  },
  mercury: {
    name: 'Mercury',
    tagline: 'Under a giant Sun',
    description:
      'A huge Sun blazes in a dark sky. The baked ground is covered in craters, and a long cliff runs along the horizon.',
  },
  venus: {
    name: 'Venus',
    tagline: 'Hotter than an oven',
    description:
      'Thick yellow clouds hide the Sun. Cracked slabs of rock lead to wide volcanoes, and the heavy air squeezes like the deep sea.',
  },
  io: {
    name: 'Io',
    tagline: 'Volcanoes and lava',
    description:
      'Lakes of lava glow on yellow plains between steep mountains. Giant, striped Jupiter fills the dark sky.',
  },
  europa: {
    name: 'Europa',
    tagline: 'Ice over an ocean',
    description:
      'Bright ice is crossed by long ridges and red-brown cracks. Jupiter hangs above, and an ocean probably hides far below your boots.',
  },
  titan: {
    name: 'Titan',
    tagline: 'Lakes in orange haze',
    description:
      'Dark dunes surround a lake of liquid methane under an orange sky. Saturn shows faintly here, but the real haze would hide it from your eyes.',
  },
  pluto: {
    name: 'Pluto',
    tagline: 'The highest jumps',
    description:
      'Mountains of ice rise from a pale, frozen plain under a thin blue haze. The moon Charon hangs overhead, and the Sun is a dazzling dot.',
  },
};

export const OBJECT_MESSAGES = {
  eagle: {
    name: 'Eagle lander',
    fact: 'Neil Armstrong and Buzz Aldrin landed in Eagle in July 1969. The top half flew them back up. The half with the legs is still on the Moon.',
  },
  'moon-buggy': {
    name: 'Moon buggy',
    fact: 'Astronauts drove three electric buggies on the Moon. Each one folded up for the trip, and its tires were woven from wire.',
  },
  flag: {
    name: 'Apollo flag',
    fact: 'There is no wind on the Moon, so a rod along the top holds the flag out. With nothing to blow them away, the footprints are still there too.',
  },
  perseverance: {
    name: 'Perseverance',
    fact: 'This rover is as big as a car. It landed in a dried-up lake in 2021, to drill rocks and look for signs of tiny, ancient life.',
  },
  ingenuity: {
    name: 'Ingenuity',
    fact: 'Ingenuity was the first helicopter on another planet. The plan was five flights. It made 72.',
  },
  'dust-devil': {
    name: 'Dust devil',
    fact: 'Warm air spins up from the ground and carries dust with it. Gusts and whirlwinds have even swept the solar panels of rovers clean.',
  },
  messenger: {
    name: 'MESSENGER',
    fact: 'MESSENGER was the first spacecraft to orbit Mercury. It ran out of fuel in 2015 and hit the ground so fast that really only a new crater is left.',
  },
  'polar-ice': {
    name: 'Hidden ice',
    fact: 'Sunlight never reaches the bottoms of deep craters at the poles. Ice stays frozen there, even on the planet closest to the Sun.',
  },
  'wrinkle-cliff': {
    name: 'Wrinkle cliff',
    fact: 'Mercury shrinks as it cools, so its skin crumples like a raisin. The wrinkles are cliffs, and some are taller than any skyscraper.',
  },
  venera: {
    name: 'Venera 13',
    fact: 'This tough robot landed in 1982 and sent home color photos. It lasted about two hours in the heat.',
  },
  'maat-mons': {
    name: 'Maat Mons',
    fact: 'This volcano is almost as high as Mount Everest. In radar pictures, one of its vents seems to change shape, so it may still erupt.',
  },
  'pancake-dome': {
    name: 'Pancake dome',
    fact: 'Thick, sticky lava probably oozed out here and spread like batter in a pan. Real pancake domes are as wide as a city.',
  },
  pele: {
    name: 'Pele volcano',
    fact: 'Pele throws gas and dust more than 30 times as high as Mount Everest. It all falls back in a giant red ring.',
  },
  'lava-fountain': {
    name: 'Lava fountain',
    fact: 'The gravity of Jupiter stretches Io and heats it inside. The Galileo spacecraft saw lava spraying higher than any skyscraper.',
  },
  sulfur: {
    name: 'Sulfur',
    fact: 'Io looks like a cheese pizza because of sulfur. About 400 volcanoes spray it over the ground in yellow, orange and red.',
  },
  'ice-raft': {
    name: 'Ice raft',
    fact: 'In some places the ice broke into giant blocks. They drifted, turned and froze in place again, like a jumbled puzzle.',
  },
  'water-plume': {
    name: 'Water plume',
    fact: 'Telescopes have seen hints of water spraying out of Europa, but nobody is sure yet. Europa Clipper will look after it reaches Jupiter in 2030.',
  },
  'sea-salt': {
    name: 'Sea salt',
    fact: 'Some yellow patches on Europa hold the same salt that you put on food. It may come from the ocean under the ice.',
  },
  huygens: {
    name: 'Huygens',
    fact: 'Huygens floated down under a parachute in 2005 and landed among pebbles of ice. No robot has ever landed farther from Earth.',
  },
  dragonfly: {
    name: 'Dragonfly',
    fact: 'You are early! NASA plans to land this flying robot on Titan in 2034. Its eight rotors will carry it from place to place in the thick air.',
  },
  'methane-rain': {
    name: 'Methane rain',
    fact: 'Titan is so cold that water is as hard as rock. The rain is liquid methane, and the drops drift down as slowly as snowflakes.',
  },
  'floating-hill': {
    name: 'Floating hill',
    fact: 'The heart of Pluto is a plain of soft nitrogen ice. Hills of water ice seem to float on it, like very slow icebergs.',
  },
  'ice-volcano': {
    name: 'Ice volcano',
    fact: 'New Horizons spotted a huge, lumpy mountain named Wright Mons. It may be a volcano that oozed icy slush instead of lava.',
  },
  'ice-blades': {
    name: 'Ice blades',
    fact: 'Part of Pluto is covered in sharp ridges of frozen methane. The real ones are as tall as skyscrapers.',
  },
};
