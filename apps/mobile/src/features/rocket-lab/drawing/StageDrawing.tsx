import { Group, Path, Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { ROCKET_COLORS } from './drawing.constants';
import { NOZZLE_HEIGHT, type StageShape } from './rocket-shape.rules';

const BAND_HEIGHT = 12;

type StageDrawingProps = {
  shape: StageShape;
  paintColor: string;
  fuelFraction: DerivedValue<number>;
  hasFins: boolean;
};

/** One stage, with a window on its tank. The origin is the center of its base. */
export function StageDrawing({ shape, paintColor, fuelFraction, hasFins }: StageDrawingProps): ReactElement {
  const { width, topWidth, nozzleOffsets } = shape;
  const height = shape.bottom - shape.top;
  const edge = width / 2;
  const shoulderY = BAND_HEIGHT - height;
  const hullPath = `M${-edge} -4V${shoulderY}L${-topWidth / 2} ${-height}h${topWidth}L${edge} ${shoulderY}V-4q0 4-4 4H${4 - edge}q-4 0-4-4Z`;
  const finPath = `M${edge - 1} -48q22 16 22 40v15q0 4-4 1l-18-14Z`;
  const tank = { x: -width * 0.17, y: shoulderY + 14, width: width * 0.34, height: height - BAND_HEIGHT - 32 };
  const tankWindow = { rect: tank, rx: tank.width / 2, ry: tank.width / 2 };
  const fuelY = useDerivedValue(() => tank.y + tank.height * (1 - fuelFraction.get()));

  return (
    <>
      {nozzleOffsets.map((x) => (
        <Path
          key={x}
          path={`M${x - 5} -1h10q5 5 6 ${NOZZLE_HEIGHT + 1}h-22q1-8 6-${NOZZLE_HEIGHT + 1}Z`}
          color={x === 0 ? ROCKET_COLORS.nozzle : ROCKET_COLORS.band}
        />
      ))}
      {hasFins && (
        <>
          <Path path={finPath} color={paintColor} transform={[{ scaleX: -1 }]} />
          <Path path={finPath} color={paintColor} />
          <Path path={finPath} color={ROCKET_COLORS.shadow} />
        </>
      )}
      <Path path={hullPath} color={ROCKET_COLORS.hull} />
      <Group clip={hullPath}>
        <Rect x={-edge} y={-height} width={width} height={BAND_HEIGHT} color={ROCKET_COLORS.band} />
        <Rect x={-edge} y={shoulderY + 3} width={width} height={5} color={paintColor} />
        <Rect x={-edge} y={-12} width={width} height={12} color={paintColor} />
        <Rect x={edge * 0.3} y={-height} width={edge} height={height} color={ROCKET_COLORS.shadow} />
        <Rect x={edge * 0.7} y={-height} width={edge} height={height} color={ROCKET_COLORS.shadow} />
      </Group>
      <RoundedRect rect={tankWindow} color={ROCKET_COLORS.window} />
      <Group clip={tankWindow}>
        <Rect {...tank} y={fuelY} color={ROCKET_COLORS.fuel} />
        <Rect {...tank} x={tank.x + 3} width={2.5} color={ROCKET_COLORS.highlight} />
      </Group>
      <RoundedRect rect={tankWindow} color={ROCKET_COLORS.rim} style="stroke" strokeWidth={2} />
    </>
  );
}
