import type { ReactElement, ReactNode } from 'react';
import { CARD_SIZE } from '../../../parts/cards/card-art';
import { Group, type TransformProps } from '../../../parts/core/Group';

/** Moves the center of a star card's layers to the origin. */
export function CardSubject({ children, ...transform }: TransformProps & { children: ReactNode }): ReactElement {
  return (
    <Group {...transform}>
      <Group x={-CARD_SIZE.width / 2} y={-CARD_SIZE.height / 2}>
        {children}
      </Group>
    </Group>
  );
}
