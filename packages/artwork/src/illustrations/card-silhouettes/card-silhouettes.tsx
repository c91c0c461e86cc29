import { GALAXY_CARDS } from '../../parts/cards/galaxy-cards';
import { MOON_CARDS } from '../../parts/cards/moon-cards';
import { NEBULA_CARDS } from '../../parts/cards/nebula-cards';
import { PLANET_CARDS } from '../../parts/cards/planet-cards';
import { SKY_EVENT_CARDS } from '../../parts/cards/sky-event-cards';
import { SMALL_WORLD_CARDS } from '../../parts/cards/small-world-cards';
import { SPACECRAFT_CARDS } from '../../parts/cards/spacecraft-cards';
import { STAR_CARDS } from '../../parts/cards/star-cards';
import { createSilhouette } from './parts/create-silhouette';

export const Sun = createSilhouette(PLANET_CARDS.sun);
export const Mercury = createSilhouette(PLANET_CARDS.mercury);
export const Venus = createSilhouette(PLANET_CARDS.venus);
export const Earth = createSilhouette(PLANET_CARDS.earth);
export const Mars = createSilhouette(PLANET_CARDS.mars);
export const Jupiter = createSilhouette(PLANET_CARDS.jupiter);
export const Saturn = createSilhouette(PLANET_CARDS.saturn);
export const Uranus = createSilhouette(PLANET_CARDS.uranus);
export const Neptune = createSilhouette(PLANET_CARDS.neptune);

export const Moon = createSilhouette(MOON_CARDS.moon);
export const Phobos = createSilhouette(MOON_CARDS.phobos);
export const Io = createSilhouette(MOON_CARDS.io);
export const Europa = createSilhouette(MOON_CARDS.europa);
export const Ganymede = createSilhouette(MOON_CARDS.ganymede);
export const Callisto = createSilhouette(MOON_CARDS.callisto);
export const Titan = createSilhouette(MOON_CARDS.titan);
export const Enceladus = createSilhouette(MOON_CARDS.enceladus);
export const Mimas = createSilhouette(MOON_CARDS.mimas);
export const Triton = createSilhouette(MOON_CARDS.triton);
export const Charon = createSilhouette(MOON_CARDS.charon);

export const Pluto = createSilhouette(SMALL_WORLD_CARDS.pluto);
export const Ceres = createSilhouette(SMALL_WORLD_CARDS.ceres);
export const Haumea = createSilhouette(SMALL_WORLD_CARDS.haumea);
export const Bennu = createSilhouette(SMALL_WORLD_CARDS.bennu);
export const Arrokoth = createSilhouette(SMALL_WORLD_CARDS.arrokoth);
export const ChuryumovGerasimenko = createSilhouette(SMALL_WORLD_CARDS.churyumovGerasimenko);
export const HalleysComet = createSilhouette(SMALL_WORLD_CARDS.halleysComet);

export const Sirius = createSilhouette(STAR_CARDS.sirius);
export const Betelgeuse = createSilhouette(STAR_CARDS.betelgeuse);
export const Polaris = createSilhouette(STAR_CARDS.polaris);
export const ProximaCentauri = createSilhouette(STAR_CARDS.proximaCentauri);
export const Trappist1 = createSilhouette(STAR_CARDS.trappist1);
export const Pleiades = createSilhouette(STAR_CARDS.pleiades);
export const Orion = createSilhouette(STAR_CARDS.orion);
export const SouthernCross = createSilhouette(STAR_CARDS.southernCross);

export const OrionNebula = createSilhouette(NEBULA_CARDS.orionNebula);
export const RingNebula = createSilhouette(NEBULA_CARDS.ringNebula);
export const CrabNebula = createSilhouette(NEBULA_CARDS.crabNebula);
export const ButterflyNebula = createSilhouette(NEBULA_CARDS.butterflyNebula);
export const HorseheadNebula = createSilhouette(NEBULA_CARDS.horseheadNebula);
export const EagleNebula = createSilhouette(NEBULA_CARDS.eagleNebula);

export const MilkyWay = createSilhouette(GALAXY_CARDS.milkyWay);
export const AndromedaGalaxy = createSilhouette(GALAXY_CARDS.andromedaGalaxy);
export const WhirlpoolGalaxy = createSilhouette(GALAXY_CARDS.whirlpoolGalaxy);
export const SombreroGalaxy = createSilhouette(GALAXY_CARDS.sombreroGalaxy);
export const BlackHole = createSilhouette(GALAXY_CARDS.blackHole);

export const SolarEclipse = createSilhouette(SKY_EVENT_CARDS.solarEclipse);
export const LunarEclipse = createSilhouette(SKY_EVENT_CARDS.lunarEclipse);
export const Aurora = createSilhouette(SKY_EVENT_CARDS.aurora);
export const MeteorShower = createSilhouette(SKY_EVENT_CARDS.meteorShower);
export const Supernova = createSilhouette(SKY_EVENT_CARDS.supernova);

export const Sputnik1 = createSilhouette(SPACECRAFT_CARDS.sputnik1);
export const SaturnV = createSilhouette(SPACECRAFT_CARDS.saturnV);
export const EagleLander = createSilhouette(SPACECRAFT_CARDS.eagleLander);
export const SpaceShuttle = createSilhouette(SPACECRAFT_CARDS.spaceShuttle);
export const Falcon9 = createSilhouette(SPACECRAFT_CARDS.falcon9);
export const SpaceStation = createSilhouette(SPACECRAFT_CARDS.spaceStation);
export const Hubble = createSilhouette(SPACECRAFT_CARDS.hubble);
export const Webb = createSilhouette(SPACECRAFT_CARDS.webb);
export const Voyager1 = createSilhouette(SPACECRAFT_CARDS.voyager1);
export const NewHorizons = createSilhouette(SPACECRAFT_CARDS.newHorizons);
export const ParkerSolarProbe = createSilhouette(SPACECRAFT_CARDS.parkerSolarProbe);
export const Perseverance = createSilhouette(SPACECRAFT_CARDS.perseverance);
export const Ingenuity = createSilhouette(SPACECRAFT_CARDS.ingenuity);
