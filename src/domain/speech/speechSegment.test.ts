import {
  createCardSpeech,
  createNumberSpeech,
  createPieceSpeech,
  createSentenceSpeech,
  createWordOnlySpeech,
  PAUSE_MS,
} from './speechSegment';

describe('createSentenceSpeech', () => {
  it('lights no part of a number', () => {
    expect(createSentenceSpeech('Schreibe die Zahl.')).toEqual([
      { text: 'Schreibe die Zahl.', pauseAfterMs: PAUSE_MS, spokenPart: null },
    ]);
  });
});

describe('createNumberSpeech', () => {
  it('joins the pieces of a whole word', () => {
    const pauses = createNumberSpeech(47, 'whole').map((segment) => segment.pauseAfterMs);
    expect(pauses).toEqual([0, 0, PAUSE_MS]);
  });

  it('pauses after every piece of a split word', () => {
    const pauses = createNumberSpeech(47, 'split').map((segment) => segment.pauseAfterMs);
    expect(pauses).toEqual([PAUSE_MS, PAUSE_MS, PAUSE_MS]);
  });

  it('lights the units before the tens', () => {
    const parts = createNumberSpeech(47, 'whole').map((segment) => segment.spokenPart?.placeValues);
    expect(parts).toEqual([[0], [], [1]]);
  });
});

describe('createPieceSpeech', () => {
  it('speaks only the piece at segmentIndex', () => {
    expect(createPieceSpeech(47, 2)).toMatchObject([
      { text: 'vierzig', spokenPart: { value: 47, segmentIndex: 2, placeValues: [1] } },
    ]);
  });
});

describe('createCardSpeech', () => {
  it('speaks the cards in written order', () => {
    const texts = createCardSpeech(47).map((segment) => segment.text);
    expect(texts).toEqual(['vierzig', 'und', 'sieben']);
  });

  it('skips the card of a zero', () => {
    const texts = createCardSpeech(305).map((segment) => segment.text);
    expect(texts).toEqual(['dreihundert', 'und', 'fünf']);
  });

  it('lights one card through all the pieces of its word', () => {
    const parts = createCardSpeech(47_023, [4]).map((segment) => segment.spokenPart?.placeValues);
    expect(parts).toEqual([[4], [4]]);
  });
});

describe('createWordOnlySpeech', () => {
  it('lights no digit, which would give a matching pair away', () => {
    expect(createWordOnlySpeech(47).flatMap((segment) => segment.spokenPart?.placeValues)).toEqual(
      [],
    );
  });
});
