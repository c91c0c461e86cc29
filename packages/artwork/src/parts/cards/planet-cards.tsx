import { Asteroid } from '../bodies/Asteroid';
import { Callisto } from '../bodies/Callisto';
import { Earth } from '../bodies/Earth';
import { Enceladus } from '../bodies/Enceladus';
import { Europa } from '../bodies/Europa';
import { Ganymede } from '../bodies/Ganymede';
import { Io } from '../bodies/Io';
import { Jupiter } from '../bodies/Jupiter';
import { Mars } from '../bodies/Mars';
import { Mercury } from '../bodies/Mercury';
import { Moon } from '../bodies/Moon';
import { Neptune } from '../bodies/Neptune';
import { Saturn } from '../bodies/Saturn';
import { Sun } from '../bodies/Sun';
import { Titan } from '../bodies/Titan';
import { Triton } from '../bodies/Triton';
import { Uranus } from '../bodies/Uranus';
import { Venus } from '../bodies/Venus';
import { Backdrop } from './Backdrop';
import type { CardArt } from './card-art';

export const PLANET_CARDS = {
  sun: {
    background: <Backdrop tone="fire" motif="rays" seed={1} />,
    subject: <Sun x={100} y={120} radius={66} hasSpots hasProminences />,
  },
  mercury: {
    background: (
      <Backdrop tone="wine" motif="streaks" seed={2}>
        <Sun x={6} y={10} radius={66} />
      </Backdrop>
    ),
    subject: <Mercury x={112} y={142} radius={60} lightAngle={232} />,
  },
  venus: {
    background: (
      <Backdrop tone="orchid" motif="clouds" seed={3}>
        <Sun x={24} y={34} radius={11} coronaScale={4} />
      </Backdrop>
    ),
    subject: <Venus x={100} y={124} radius={70} tilt={-12} />,
  },
  earth: {
    background: <Backdrop tone="violet" motif="rays" seed={4} />,
    subject: (
      <>
        <Earth x={98} y={130} radius={72} longitude={12} />
        <Moon x={164} y={40} radius={16} />
      </>
    ),
  },
  mars: {
    background: <Backdrop tone="wine" motif="ripples" seed={5} />,
    subject: (
      <>
        <Mars x={100} y={120} radius={66} tilt={14} />
        <Asteroid x={162} y={51} radius={12} seed={3} />
        <Asteroid x={32} y={208} radius={8} />
      </>
    ),
  },
  jupiter: {
    background: <Backdrop tone="azure" motif="clouds" seed={6} />,
    subject: (
      <>
        <Jupiter x={100} y={108} radius={78} tilt={-10} />
        <Io x={34} y={202} radius={8} />
        <Europa x={74} y={215} radius={7} />
        <Ganymede x={120} y={215} radius={11} />
        <Callisto x={166} y={201} radius={10} />
      </>
    ),
  },
  saturn: {
    background: (
      <Backdrop tone="orchid" motif="rays" seed={7}>
        <Titan x={40} y={48} radius={10} />
        <Enceladus x={160} y={200} radius={5} />
      </Backdrop>
    ),
    subject: <Saturn x={100} y={120} radius={50} tilt={-34} ringOpening={0.34} />,
  },
  uranus: {
    background: <Backdrop tone="violet" motif="clouds" seed={8} />,
    subject: <Uranus x={100} y={120} radius={60} tilt={-68} ringOpening={0.36} />,
  },
  neptune: {
    background: <Backdrop tone="midnight" motif="streaks" seed={9} />,
    subject: (
      <>
        <Neptune x={102} y={114} radius={72} tilt={-24} />
        <Triton x={34} y={204} radius={12} />
      </>
    ),
  },
} satisfies Record<string, CardArt>;
