import { GALAXY_CARDS } from '../../parts/cards/galaxy-cards';
import { MOON_CARDS } from '../../parts/cards/moon-cards';
import { NEBULA_CARDS } from '../../parts/cards/nebula-cards';
import { PLANET_CARDS } from '../../parts/cards/planet-cards';
import { SKY_EVENT_CARDS } from '../../parts/cards/sky-event-cards';
import { SMALL_WORLD_CARDS } from '../../parts/cards/small-world-cards';
import { SPACECRAFT_CARDS } from '../../parts/cards/spacecraft-cards';
import { STAR_CARDS } from '../../parts/cards/star-cards';
import { createCard } from './parts/create-card';

export const Sun = createCard(PLANET_CARDS.sun);
export const Mercury = createCard(PLANET_CARDS.mercury);
export const Venus = createCard(PLANET_CARDS.venus);
export const Earth = createCard(PLANET_CARDS.earth);
export const Mars = createCard(PLANET_CARDS.mars);
export const Jupiter = createCard(PLANET_CARDS.jupiter);
export const Saturn = createCard(PLANET_CARDS.saturn);
export const Uranus = createCard(PLANET_CARDS.uranus);
export const Neptune = createCard(PLANET_CARDS.neptune);

export const Moon = createCard(MOON_CARDS.moon);
export const Phobos = createCard(MOON_CARDS.phobos);
export const Io = createCard(MOON_CARDS.io);
export const Europa = createCard(MOON_CARDS.europa);
export const Ganymede = createCard(MOON_CARDS.ganymede);
export const Callisto = createCard(MOON_CARDS.callisto);
export const Titan = createCard(MOON_CARDS.titan);
export const Enceladus = createCard(MOON_CARDS.enceladus);
export const Mimas = createCard(MOON_CARDS.mimas);
export const Triton = createCard(MOON_CARDS.triton);
export const Charon = createCard(MOON_CARDS.charon);

export const Pluto = createCard(SMALL_WORLD_CARDS.pluto);
export const Ceres = createCard(SMALL_WORLD_CARDS.ceres);
export const Haumea = createCard(SMALL_WORLD_CARDS.haumea);
export const Bennu = createCard(SMALL_WORLD_CARDS.bennu);
export const Arrokoth = createCard(SMALL_WORLD_CARDS.arrokoth);
export const ChuryumovGerasimenko = createCard(SMALL_WORLD_CARDS.churyumovGerasimenko);
export const HalleysComet = createCard(SMALL_WORLD_CARDS.halleysComet);

export const Sirius = createCard(STAR_CARDS.sirius);
export const Betelgeuse = createCard(STAR_CARDS.betelgeuse);
export const Polaris = createCard(STAR_CARDS.polaris);
export const ProximaCentauri = createCard(STAR_CARDS.proximaCentauri);
export const Trappist1 = createCard(STAR_CARDS.trappist1);
export const Pleiades = createCard(STAR_CARDS.pleiades);
export const Orion = createCard(STAR_CARDS.orion);
export const SouthernCross = createCard(STAR_CARDS.southernCross);

export const OrionNebula = createCard(NEBULA_CARDS.orionNebula);
export const RingNebula = createCard(NEBULA_CARDS.ringNebula);
export const CrabNebula = createCard(NEBULA_CARDS.crabNebula);
export const ButterflyNebula = createCard(NEBULA_CARDS.butterflyNebula);
export const HorseheadNebula = createCard(NEBULA_CARDS.horseheadNebula);
export const EagleNebula = createCard(NEBULA_CARDS.eagleNebula);

export const MilkyWay = createCard(GALAXY_CARDS.milkyWay);
export const AndromedaGalaxy = createCard(GALAXY_CARDS.andromedaGalaxy);
export const WhirlpoolGalaxy = createCard(GALAXY_CARDS.whirlpoolGalaxy);
export const SombreroGalaxy = createCard(GALAXY_CARDS.sombreroGalaxy);
export const BlackHole = createCard(GALAXY_CARDS.blackHole);

export const SolarEclipse = createCard(SKY_EVENT_CARDS.solarEclipse);
export const LunarEclipse = createCard(SKY_EVENT_CARDS.lunarEclipse);
export const Aurora = createCard(SKY_EVENT_CARDS.aurora);
export const MeteorShower = createCard(SKY_EVENT_CARDS.meteorShower);
export const Supernova = createCard(SKY_EVENT_CARDS.supernova);

export const Sputnik1 = createCard(SPACECRAFT_CARDS.sputnik1);
export const SaturnV = createCard(SPACECRAFT_CARDS.saturnV);
export const EagleLander = createCard(SPACECRAFT_CARDS.eagleLander);
export const SpaceShuttle = createCard(SPACECRAFT_CARDS.spaceShuttle);
export const Falcon9 = createCard(SPACECRAFT_CARDS.falcon9);
export const SpaceStation = createCard(SPACECRAFT_CARDS.spaceStation);
export const Hubble = createCard(SPACECRAFT_CARDS.hubble);
export const Webb = createCard(SPACECRAFT_CARDS.webb);
export const Voyager1 = createCard(SPACECRAFT_CARDS.voyager1);
export const NewHorizons = createCard(SPACECRAFT_CARDS.newHorizons);
export const ParkerSolarProbe = createCard(SPACECRAFT_CARDS.parkerSolarProbe);
export const Perseverance = createCard(SPACECRAFT_CARDS.perseverance);
export const Ingenuity = createCard(SPACECRAFT_CARDS.ingenuity);
