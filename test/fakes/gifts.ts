const resolves = () => jest.fn(async () => {});

export const fakeGifts = () => ({
  openSmsComposer: resolves(),
  openSmsLink: resolves(),
  canOpenKakaoTalk: jest.fn(async () => true),
  openKakaoTalk: resolves(),
  openShareSheet: resolves(),
  clearSharedCopies: resolves(),
});
