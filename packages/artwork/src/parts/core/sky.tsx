import type { ReactElement } from 'react';
import { createRandom, createRange } from './geometry';
import { Group } from './Group';
import { Glow, Gradient } from './paint';
import { PALETTE } from './palette';

type SizeProps = { width?: number; height?: number };

type SparkleProps = { x: number; y: number; radius?: number; color?: string };

export function Sparkle({ x, y, radius = 5, color = PALETTE.white }: SparkleProps): ReactElement {
  return (
    <Group x={x} y={y} scale={radius / 10}>
      <path d="M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10Z" fill={color} />
    </Group>
  );
}

const STAR_COLORS = [PALETTE.white, '#BFE3FF', PALETTE.white, '#FFE6A8', '#D9CCFF'];

type StarfieldProps = SizeProps & { seed: number; starCount?: number };

export function Starfield({ seed, starCount = 90, width = 400, height = 440 }: StarfieldProps): ReactElement {
  const random = createRandom(seed);
  return (
    <g>
      {createRange(starCount).map((index) => {
        const x = random() * width;
        const y = random() * height;
        const brightness = random();
        const color = STAR_COLORS[index % STAR_COLORS.length];
        if (index % 16 === 0) return <Sparkle key={index} x={x} y={y} radius={2.5 + brightness * 3} color={color} />;
        return (
          <circle key={index} cx={x} cy={y} r={0.4 + brightness ** 2} fill={color} opacity={0.3 + brightness * 0.6} />
        );
      })}
    </g>
  );
}

/** A vertical gradient over the whole frame. */
export function Sky({ colors, width = 400, height = 440 }: SizeProps & { colors: string[] }): ReactElement {
  return (
    <Gradient colors={colors}>
      <rect width={width} height={height} />
    </Gradient>
  );
}

const SPACE_TONES = {
  violet: { colors: ['#15144F', '#2B1577'], upperGlow: '#1D4FA8', lowerGlow: '#6A35D9' },
  blue: { colors: ['#0A1445', '#12307F'], upperGlow: '#3A2FA8', lowerGlow: '#1F74D6' },
  teal: { colors: ['#0A1A45', '#0C3F63'], upperGlow: '#2B3FA8', lowerGlow: '#12999A' },
  magenta: { colors: ['#1C124F', '#451666'], upperGlow: '#3541B5', lowerGlow: '#C23C8F' },
  ember: { colors: ['#1E1147', '#511B52'], upperGlow: '#6A2C9E', lowerGlow: '#E0603F' },
  midnight: { colors: ['#090B2B', '#151349'], upperGlow: '#1A2A73', lowerGlow: '#33207F' },
};

type SpaceProps = StarfieldProps & { tone?: keyof typeof SPACE_TONES };

/** The standard background: a gradient, two glows and stars. */
export function Space({ tone = 'violet', width = 400, height = 440, ...starfield }: SpaceProps): ReactElement {
  const { colors, upperGlow, lowerGlow } = SPACE_TONES[tone];
  return (
    <g>
      <Sky colors={colors} width={width} height={height} />
      <Glow x={width * 0.05} y={height * 0.08} radius={width * 0.7} color={upperGlow} opacity={0.7} />
      <Glow x={width * 0.92} y={height * 0.9} radius={width * 0.8} color={lowerGlow} opacity={0.65} />
      <Starfield width={width} height={height} starCount={Math.round((width * height) / 1900)} {...starfield} />
    </g>
  );
}
