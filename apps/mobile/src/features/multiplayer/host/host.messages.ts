import { formatCount } from '../../../platform/number-format.rules';
import { WI_FI } from '../multiplayer.messages';

export const hostMessages = {
  openLobby: 'Invite players',
  opening: 'Opening your game',
  lobbyTitle: 'Invite players',
  codeLabel: 'Join code',
  qrCodeLabel: 'QR code for joining this game',
  joinSteps: [`Use the same ${WI_FI}`, 'Tap Join a game', 'Scan or type the code'],
  changeSettings: 'Change the quiz',
  waitingForPlayers: 'Waiting for players',
  lobbyStatus: (names: string[]): string => `${formatCount(names.length, 'player')}: ${names.join(', ')}`,
  helpTitle: "Players can't get in?",
  helpText: `Some ${WI_FI} blocks games. Try a phone's hotspot, or tap here to play on one device.`,
  removeTitle: 'Remove this player?',
  removeText: (name: string): string => `${name} will leave the game.`,
  confirmRemove: 'Remove',
  cancelRemove: 'Keep player',
  answered: 'answered',
  answerFraction: (answerCount: number, playerCount: number): string => `${answerCount}/${playerCount}`,
  answerProgress: (answerCount: number, playerCount: number): string => `${answerCount} of ${playerCount} answered`,
  answerCount: (count: number): string => formatCount(count, 'answer'),
  leave: {
    title: 'End this game?',
    description: 'It ends for every player.',
    leaveLabel: 'End the game',
    stayLabel: 'Keep playing',
  },
};
