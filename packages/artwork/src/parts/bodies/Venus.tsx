import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';

export function Venus(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#F7CB7E">
      <path d="M-104-104H104V-72C60-86 34-56-8-60S-70-40-104-46Z" fill="#FFEBB8" />
      <path d="M-104-12C-60-14-48-44 0-42S62-66 104-54V-32C66-44 44-18 4-22S-56 2-104-12Z" fill="#EBA95A" />
      <path d="M-66 8C-24 4-6-12 30-8S80-24 104-18V26C72 30 56 12 26 16S-30 12-66 8Z" fill="#FFE2A3" />
      <path d="M-104 18C-60 10-40 34 2 32S66 52 104 42V62C60 74 36 48-4 52S-62 30-104 36Z" fill="#E59D52" />
      <path d="M-104 56C-60 48-40 74 0 72S60 90 104 78V104H-104Z" fill="#FFEBB8" />
      <g fill="none" strokeWidth={3.4}>
        <path
          d="M-80-30Q-58-34-44-44M6-32Q30-30 52-42M-34 38Q-14 44 10 42M-88 4H-76M20 62Q36 64 50 70"
          stroke="#FFF1CC"
        />
        <path d="M22 4Q50 4 76-4M58 12Q70 15 82 14M-34-70Q-8-76 16-72M-30 80Q-12 85 8 84" stroke="#F2BC6C" />
      </g>
    </Sphere>
  );
}
