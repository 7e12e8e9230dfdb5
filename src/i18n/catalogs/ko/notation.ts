import type { notation as source } from '../en/notation';
import type { Translated } from '../translated';

export const notation: Translated<typeof source> = {
  notation: {
    title: '손패를 글자로 입력',
    field: '손패 표기',
    apply: '손패에 적용',
    formsTitle: '쓸 수 있는 표기',
    forms: {
      mpsz: '숫자 뒤에 종류, 0은 적5',
      suitFirst: '종류를 먼저',
      honors: '자패를 한자로',
      unicode: '마작패 기호',
      print: '일본 서적식: 만수, 통수, 삭수',
      melds: '후로, 안깡은 소괄호',
      link: '천봉 패리 링크',
    },
    errors: {
      empty: '234m406p77z처럼 입력하세요.',
      tooLong: '너무 깁니다. {{maxLength}}자까지 가능합니다.',
      unexpectedCharacter: '{{position}}번째 글자를 읽을 수 없습니다: “{{character}}”',
      missingSuit: '“{{digits}}”에 종류가 없습니다. m, p, s, z 중 하나를 붙이세요.',
      missingDigits: '“{{suit}}”에 숫자가 없습니다.',
      invalidHonor: '{{tile}} 패는 없습니다. 자패는 1z부터 7z까지입니다.',
      fifthCopy: '후로, 버림패, 보인 패까지 합치면 {{tile}} 패가 5장이 됩니다.',
      tooManyTiles: '{{tileCount}}장입니다. 손패는 14장까지입니다.',
      invalidMeld: '치, 퐁, 깡이 아닙니다: “{{meld}}”',
      unclosedMeld: '후로의 닫는 괄호가 없습니다.',
      replayLink: '패보 링크에는 네트워크가 필요합니다. 이 앱은 오프라인이니 손패를 직접 입력하세요.',
      ambiguousRedFive: '“r5”는 도구마다 뜻이 다릅니다. 적5는 0{{suit}} 형식으로 쓰세요.',
    },
  },
};
