import { formatsIn, readClock } from './formats.js';

const { number, date } = formatsIn('ko');

export const ko = {
  date,
  time(time) {
    const { digits, isMorning } = readClock(time);
    return `${isMorning ? '오전' : '오후'}\u00a0${digits}`;
  },
  today: '오늘',
  tomorrow: '내일',
  nextDay: (end) => `다음 날 ${end}`,
  won: (amount) => `${number(amount)}원`,

  siteName: '한입',
  forOwners: '사장님 센터',
  about: '한입 소개',
  contact: '문의',
  privacyOfficer: '개인정보 보호책임자',
  support: '고객 지원',
  terms: '이용약관',
  locationTerms: '위치기반서비스 이용약관',
  privacy: '개인정보 처리방침',
  ownerTerms: '사장님 이용약관',
  reachUs: '연락처',
  inEffect: (day) => `${day} 시행`,
  tryAgain: '다시 시도',

  categories: {
    cafe: '카페',
    bakery: '베이커리',
    dessert: '디저트',
    korean: '한식',
    asian: '아시안',
    western: '양식',
    snack: '분식',
    bar: '술집',
  },

  steps: {
    title: '이렇게 이용해요',
    find: { title: '가게 찾기', detail: '지금 서비스 중인 가게를 지도에서 찾아요.' },
    scan: { title: 'QR 코드 스캔', detail: '가게에 들러 계산대의 QR 코드를 스캔해요.' },
    enjoy: { title: '한입 즐기기', detail: '직원에게 화면을 보여 주고 메뉴를 받아요.' },
  },

  home: {
    tagline: '가까운 가게에서, 서비스 한입',
    lead: '한가한 시간, 우리 동네 카페와 식당이 메뉴 하나를 무료로 드려요. 따로 주문하지 않아도 돼요.',
    coffee: '아메리카노',
    bread: '소금빵',
    cake: '컵케이크',
    regionsTitle: '이용할 수 있는 지역',
    noRegions: '아직 서비스를 시작한 지역이 없어요.',
    moreRegions: (count) =>
      `이 밖에 ${number(count)}곳이 더 있어요. 우리 동네는 앱의 지도에서 확인해 보세요.`,
    ownersTitle: '한가한 시간에 새 단골을 만나세요',
    ownersLead:
      '메뉴와 시간, 수량은 사장님이 정하세요. 걸어서 올 수 있는 손님에게 한입이 가게를 알려 드려요.',
    ownersAction: '사장님 센터로 가기',
  },

  shop: {
    rating: '5점 만점에',
    reviews: (count) => `리뷰 ${number(count)}개`,
    open: '한입 앱에서 열기',
    onComputer: '한입은 휴대폰 앱이에요. 이 페이지를 휴대폰에서 열어 주세요.',
    noOffer: {
      title: '아직 예정된 서비스가 없어요',
      detail: '앱에서 북마크해 두면 시작할 때 알림을 받을 수 있어요.',
    },
    unlisted: {
      title: '지금은 한입에서 만날 수 없는 가게예요',
      detail: '앱에서 주변의 다른 가게를 찾아보세요.',
    },
  },

  offer: {
    now: '지금 무료',
    next: '다음 서비스',
    free: '무료',
    noPurchase: '구매 조건 없음',
    left: (count) => `${number(count)}개 남음`,
    until: (end) => `${end}까지`,
    between: ({ day, start, end }) => `${day} ${start} ~ ${end}`,
  },

  notFound: {
    title: '가게를 찾을 수 없어요',
    description: '링크가 잘렸거나, 아직 한입에서 문을 열지 않은 가게예요.',
  },
  failure: {
    title: '지금은 접속이 원활하지 않아요',
    description: '잠시 후 다시 시도해 주세요.',
  },
};
