import { Earth } from '../bodies/Earth';
import { Pluto } from '../bodies/Pluto';
import { Sun } from '../bodies/Sun';
import { Astronaut } from '../characters/Astronaut';
import { Group } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sky, Starfield } from '../core/sky';
import { Nebula } from '../deep-sky/Nebula';
import { SpiralGalaxy } from '../deep-sky/SpiralGalaxy';
import { Star } from '../deep-sky/Star';
import { OrbitPath } from '../diagram/OrbitPath';
import { ApolloLander } from '../landers/ApolloLander';
import { MarsHelicopter } from '../landers/MarsHelicopter';
import { MarsRover } from '../landers/MarsRover';
import { ExhaustFlame } from '../rockets/ExhaustFlame';
import { FalconBooster } from '../rockets/FalconBooster';
import { SaturnV } from '../rockets/SaturnV';
import { SmokeCloud } from '../rockets/SmokeCloud';
import { SpaceShuttle } from '../rockets/SpaceShuttle';
import { Cloud } from '../scenery/Cloud';
import { CrateredGround, Sea } from '../scenery/terrain';
import { Hubble } from '../spacecraft/Hubble';
import { InternationalSpaceStation } from '../spacecraft/InternationalSpaceStation';
import { Jwst } from '../spacecraft/Jwst';
import { NewHorizons } from '../spacecraft/NewHorizons';
import { ParkerSolarProbe } from '../spacecraft/ParkerSolarProbe';
import { Sputnik } from '../spacecraft/Sputnik';
import { Voyager } from '../spacecraft/Voyager';
import { Backdrop } from './Backdrop';
import { CARD_SIZE, type CardArt } from './card-art';
import { MarsDesert } from './landscapes';

export const SPACECRAFT_CARDS = {
  sputnik1: {
    background: (
      <Backdrop tone="fire" motif="ripples" seed={53}>
        <Earth x={130} y={316} radius={130} longitude={70} latitude={-5} shading="none" />
      </Backdrop>
    ),
    subject: <Sputnik x={94} y={106} rotation={-34} scale={0.92} />,
  },
  saturnV: {
    background: (
      <>
        <Sky {...CARD_SIZE} colors={['#1F55D0', '#4CB0FF', '#FFE0B8']} />
        <Cloud x={30} y={96} scale={0.6} />
        <Cloud x={178} y={146} scale={0.7} />
      </>
    ),
    subject: (
      <Group x={86} y={184} rotation={12} scale={1.6}>
        <ExhaustFlame width={11} length={34} />
        <SaturnV />
      </Group>
    ),
    foreground: <SmokeCloud x={92} y={262} scale={1.05} />,
  },
  eagleLander: {
    background: (
      <Backdrop tone="midnight" motif="rays" seed={54}>
        <Earth x={162} y={36} radius={19} />
        <CrateredGround y={168} width={200} depth={76} craterCount={6} />
      </Backdrop>
    ),
    subject: <ApolloLander x={100} y={196} scale={1.08} />,
    foreground: <Astronaut x={52} y={230} scale={0.42} pose="wave" visor="gold" />,
  },
  spaceShuttle: {
    background: (
      <>
        <Sky {...CARD_SIZE} colors={['#2B2A9E', '#A04FC9', '#FFB08F']} />
        <Starfield width={200} height={110} seed={55} starCount={24} />
        <Cloud x={160} y={240} scale={1.2} color="#FFD6D6" />
        <Cloud x={16} y={160} scale={0.6} color="#F5B8DD" />
      </>
    ),
    subject: (
      <Group x={78} y={178} rotation={20} scale={2.9}>
        <ExhaustFlame x={-6.3} length={20} />
        <ExhaustFlame x={6.3} length={20} />
        <SpaceShuttle />
      </Group>
    ),
  },
  falcon9: {
    background: (
      <>
        <Sky {...CARD_SIZE} colors={['#17307F', '#3F8FD9', '#FFC9A0', '#FFC9A0']} />
        <Cloud x={34} y={120} scale={0.6} color="#FFE9E0" />
        <Cloud x={176} y={70} scale={0.5} color="#C9DEFF" />
        <Sea y={192} width={200} depth={48} />
        <path d="M44 208H156L172 224V230H28V224Z" fill={PALETTE.indigo} />
        <OrbitPath x={100} y={217} radius={36} radiusY={5} color={PALETTE.gold} opacity={1} />
      </>
    ),
    subject: (
      <Group x={100} y={182} scale={3.5}>
        <ExhaustFlame width={2.6} length={10} />
        <FalconBooster phase="landing" />
      </Group>
    ),
  },
  spaceStation: {
    background: (
      <Backdrop tone="azure" seed={56}>
        <Earth x={70} y={336} radius={160} longitude={20} latitude={-18} shading="none" />
      </Backdrop>
    ),
    subject: <InternationalSpaceStation x={100} y={100} scale={0.88} rotation={-18} />,
  },
  hubble: {
    background: (
      <Backdrop tone="orchid" motif="clouds" seed={57}>
        <SpiralGalaxy x={40} y={38} radius={32} inclination={45} />
        <Earth x={160} y={310} radius={120} latitude={-20} longitude={-80} shading="none" />
      </Backdrop>
    ),
    subject: <Hubble x={100} y={122} rotation={-32} scale={0.98} />,
  },
  webb: {
    background: (
      <Backdrop tone="midnight" seed={58}>
        <Nebula x={120} y={60} radius={150} seed={7} colors={['#3329A8', '#2F62D6']} />
        <Glow x={70} y={250} radius={100} color={PALETTE.orange} />
      </Backdrop>
    ),
    subject: <Jwst x={100} y={122} rotation={-10} scale={0.98} />,
  },
  voyager1: {
    background: (
      <Backdrop tone="violet" motif="rays" seed={59}>
        {[20, 36, 54].map((radius) => (
          <OrbitPath
            key={radius}
            x={44}
            y={34}
            radius={radius}
            radiusY={radius * 0.4}
            tilt={-24}
            width={0.8}
            color={PALETTE.gold}
          />
        ))}
        <Star x={44} y={34} radius={5} glowScale={4} hasSpikes />
        <Glow x={170} y={230} radius={120} color={PALETTE.pink} />
      </Backdrop>
    ),
    subject: <Voyager x={100} y={136} rotation={-26} />,
  },
  newHorizons: {
    background: (
      <Backdrop tone="teal" motif="streaks" seed={60}>
        <Pluto x={146} y={186} radius={56} />
      </Backdrop>
    ),
    subject: <NewHorizons x={98} y={84} rotation={-14} scale={0.98} />,
  },
  parkerSolarProbe: {
    background: (
      <Backdrop tone="fire" motif="streaks" seed={61}>
        <Sun x={0} y={10} radius={84} hasProminences />
      </Backdrop>
    ),
    subject: <ParkerSolarProbe x={118} y={152} rotation={48} scale={0.92} />,
  },
  perseverance: {
    background: <MarsDesert skyColors={['#B5587A', '#F5A070', '#FFD9A8', '#FFD9A8']} horizonY={150} />,
    subject: <MarsRover x={96} y={196} scale={1.06} />,
  },
  ingenuity: {
    background: (
      <>
        <MarsDesert skyColors={['#D97F66', '#FFC48F', '#FFE9C2']} horizonY={186} />
        <ellipse cx={108} cy={216} rx={36} ry={4} fill={PALETTE.shadow} fillOpacity={0.25} />
      </>
    ),
    subject: <MarsHelicopter x={94} y={158} scale={1.42} rotation={7} />,
  },
} satisfies Record<string, CardArt>;
