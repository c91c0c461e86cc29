import type { ReactNode } from 'react';

export const CARD_SIZE = { width: 200, height: 240 };

/** The layers of a star card. `subject` alone forms its silhouette. */
export type CardArt = { background: ReactNode; subject: ReactNode; foreground?: ReactNode };
