const resolves = () => jest.fn(async () => {});

export const fakeGifts = () => ({
  captureCard: jest.fn(async () => 'file:///gifts/card.jpg'),
  openSmsComposer: resolves(),
  openSmsLink: resolves(),
  canOpenKakaoTalk: jest.fn(async () => true),
  openKakaoTalk: resolves(),
  openShareSheet: resolves(),
  clearSharedCopies: resolves(),
});
