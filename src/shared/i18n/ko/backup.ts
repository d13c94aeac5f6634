import {groupThousands} from '../../lib';
import type {backup as en} from '../en/backup';

export const backup: typeof en = {
  backup: {
    onlyHere:
      '백업을 내보내기 전까지 쿠폰은 이 휴대폰에만 있어요. 휴대폰을 바꾸기 전에 꼭 백업해 주세요.',
    password: '비밀번호',
    show: '보기',
    hide: '숨기기',

    exportTitle: '백업 내보내기',
    lastBackup: date => `마지막 백업: ${date}`,
    noBackup: '아직 백업한 적이 없어요',
    exportHint: count => `쿠폰 ${count}장과 사진, 설정을 파일 하나로 묶어 원하는 곳에 저장해요.`,
    exportWarning: '이 파일만 있으면 누구나 쿠폰을 쓸 수 있어요.',
    passwordHint: '비워 둬도 돼요. 잊어버리면 파일을 열 수 없어요.',
    export: '내보내기',
    exporting: '내보내는 중…',
    exported: '백업을 저장했어요',
    notExported: cause => `백업하지 못했어요. ${cause}`,

    importTitle: '백업 가져오기',
    importHint: '지금 있는 쿠폰은 지우지 않고 합쳐요',
    opening: '파일을 여는 중…',
    locked: '비밀번호가 걸린 백업이에요.',
    open: '열기',
    holds: (count, date) => `${date}에 백업한 쿠폰 ${count}장`,
    changes: (added, updated, unchanged) =>
      `추가 ${added}장, 변경 ${updated}장, 이미 있음 ${unchanged}장`,
    mergeHint: '지워지는 쿠폰은 없어요. 양쪽에 있는 쿠폰은 나중에 바꾼 내용이 남아요.',
    settingsHint: '백업에 담긴 설정도 함께 가져와요.',
    missingPhotos: count => `쿠폰 ${count}장은 파일에 사진이 없어요.`,
    unreadable: count => `손상된 쿠폰 ${count}장은 빼고 가져와요.`,
    import: '가져오기',
    importing: '가져오는 중…',
    imported: count => (count === 0 ? '바뀐 쿠폰이 없어요' : `쿠폰 ${count}장을 가져왔어요`),
    notImported: '가져올 수 없어요',

    problems: {
      empty: '빈 파일이에요. 다시 내려받거나 내보내 주세요.',
      notOurs: '다써 백업 파일이 아니에요. 다써에서 내보낸 zip 파일을 골라 주세요.',
      several: '백업이 여러 개 들어 있어요. 가져올 백업 하나만 압축해 주세요.',
      damaged: '파일이 잘렸거나 손상됐어요. 다시 내려받거나 내보내 주세요.',
      newer: '더 새로운 버전에서 만든 백업이에요. 앱을 업데이트해 주세요.',
      wrongPassword: '비밀번호가 맞지 않아요. 내보낼 때 정한 비밀번호를 입력해 주세요.',
      escapes: '폴더 밖을 가리키는 항목이 있어 안전하지 않은 파일이에요.',
      oversized: '압축을 풀면 비정상적으로 커져 안전하지 않은 파일이에요.',
    },
    tooMany: (total, limit) =>
      `가져오면 쿠폰이 ${groupThousands(total)}장이 되는데, ${groupThousands(limit)}장까지만 담을 수 있어요. 사용했거나 만료된 쿠폰을 먼저 지워 주세요.`,
    noRoom: megabytes => `휴대폰 저장 공간이 부족해요. ${megabytes}MB 이상 비운 뒤 다시 해 주세요.`,
  },
};
