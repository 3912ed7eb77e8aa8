import { createFakeServices } from '../createFakeServices';

it('drops a play before the load ends', () => {
  const { soundPlayer } = createFakeServices();

  soundPlayer.loadSound('rep_bell', 1);
  soundPlayer.playSound('rep_bell');

  expect(soundPlayer.playedSounds).toEqual([]);
});

it.each([
  [1, 2],
  [2, 4],
])(
  'with %i players, makes %i of 4 plays in a second audible',
  async (playerCount, expectedCount) => {
    const { clock, soundPlayer } = createFakeServices();
    await soundPlayer.loadSound('rep_bell', playerCount);

    for (let index = 0; index < 4; index += 1) {
      soundPlayer.playSound('rep_bell');
      clock.advanceClock(250);
    }

    expect(soundPlayer.playedSounds).toHaveLength(expectedCount);
  },
);
