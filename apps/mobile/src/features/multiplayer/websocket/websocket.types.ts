import type { Services } from '../../../platform/services.types';

export type WebSocketServices = Pick<Services, 'clock' | 'randomSource'>;

export type TextSocketListeners = {
  onText: (text: string) => void;
  /** Called once, whichever side closes the socket. */
  onClose: () => void;
};

/** An open WebSocket that carries text. Calls on a closed socket do nothing. */
export type TextSocket = {
  /** Events that occurred before this call are delivered during it. */
  setListeners: (listeners: TextSocketListeners) => void;
  sendText: (text: string) => void;
  close: (closeCode?: number) => void;
};
