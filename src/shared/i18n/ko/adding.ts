import type {adding as en} from '../en/adding';

export const adding: typeof en = {
  add: {
    title: '쿠폰 등록',
    camera: '사진 찍기',
    gallery: '앨범에서 고르기',
    galleryHint: limit => `한 번에 ${limit}장까지`,
    manual: '직접 입력',
    denied: {
      camera: '쿠폰을 찍으려면 카메라 권한이 필요해요. 사진은 이 휴대폰에만 저장돼요.',
      gallery: '고른 사진에서 쿠폰을 읽으려면 사진 접근 권한이 필요해요.',
    },
    galleryFailed: cause => `앨범을 열지 못했어요. ${cause}`,
    tooMany: (limit, left) =>
      `한 번에 ${limit}장까지 돼요. 나머지 ${left}장은 이어서 등록해 주세요.`,
    full: limit =>
      `쿠폰은 ${limit.toLocaleString('ko')}장까지 보관할 수 있어요. 다 썼거나 만료된 쿠폰을 지워 주세요.`,
  },
  camera: {
    title: '카메라',
    aim: '쿠폰 전체가 보이게 맞춰 주세요',
    barcodeFound: '바코드를 찾았어요',
    failed: '카메라를 쓸 수 없어요',
  },
  review: {
    title: '내용 확인',
    manualTitle: '새 쿠폰',
    position: (current, total) => `${current} / ${total}`,
    reading: '쿠폰을 읽는 중…',
    retake: '다시 고르기',
    skip: '건너뛰기',
    saved: count => (count === 1 ? '쿠폰을 저장했어요' : `쿠폰 ${count}장을 저장했어요`),
    open: '열기',
    refusedTitle: '쓸 수 없는 파일이에요',
    notAnImage: '이미지가 아니거나 손상된 파일이에요.',
    tooLarge: megabytes => `파일이 ${megabytes}MB보다 커요.`,
    unsavedPhotos: count => `남은 사진 ${count}장은 저장되지 않아요.`,
  },
};
