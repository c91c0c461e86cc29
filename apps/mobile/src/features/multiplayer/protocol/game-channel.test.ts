import { GameChannel } from './game-channel';
import { playerMessageSchema } from './game-message.schema';

const ANSWER = {
  type: 'answer',
  gameCode: '2222222',
  playerId: 'mia',
  payload: { matchId: 'match-1', questionIndex: 0, choiceIndex: 1 },
  seq: 0,
};

function openChannel() {
  const socket = { setListeners: jest.fn(), sendText: jest.fn(), close: jest.fn() };
  const onMessage = jest.fn();
  const channel = new GameChannel(socket, playerMessageSchema);
  channel.setListeners({ onMessage, onClose: jest.fn() });
  return { channel, socket, onMessage, receiveText: socket.setListeners.mock.calls[0][0].onText };
}

test('outgoing messages have increasing seq values', () => {
  const { channel, socket } = openChannel();

  channel.sendMessage(ANSWER);
  channel.sendMessage(ANSWER);

  expect(socket.sendText.mock.calls.map(([text]) => JSON.parse(text).seq)).toEqual([0, 1]);
});

test('a message whose seq is not above the last one is dropped', () => {
  const { onMessage, receiveText } = openChannel();

  for (const seq of [0, 0, 2, 1, 3]) receiveText(JSON.stringify({ ...ANSWER, seq }));

  expect(onMessage.mock.calls.map(([{ seq }]) => seq)).toEqual([0, 2, 3]);
});

test.each([
  ['text that is not JSON', '{'],
  ['a type that only a host sends', JSON.stringify({ ...ANSWER, type: 'reveal' })],
  ['a fifth choice', JSON.stringify({ ...ANSWER, payload: { ...ANSWER.payload, choiceIndex: 4 } })],
  [
    'an unprintable name',
    JSON.stringify({
      ...ANSWER,
      type: 'join',
      payload: { protocolVersion: 1, token: 't', name: '\u200B', avatarId: 0 },
    }),
  ],
])('%s closes the socket with 1008', (_, text) => {
  const { socket, receiveText } = openChannel();

  receiveText(text);

  expect(socket.close).toHaveBeenCalledWith(1008);
});
