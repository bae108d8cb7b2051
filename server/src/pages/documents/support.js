export const en = () => ({
  title: 'Support',
  lead: 'For anything that this page leaves open, write to the address at its end.',
  sections: [
    {
      title: "A shop didn't serve you",
      paragraphs: [
        "In the app, choose Report a problem on the reward, in History or on the shop's page. Our answer appears in Settings, under Help.",
      ],
    },
    {
      title: 'A review is abusive, or violates your rights',
      paragraphs: [
        "Report it in the app or the owner center. If you have no account, write to us with the shop's name and the review's date.",
      ],
    },
    {
      id: 'delete-account',
      title: 'Deleting your Hanip account',
      facts: [
        [
          'In the app',
          'Open Settings and choose Delete account. Owners do it in the owner center.',
        ],
        [
          'Without the app',
          "Write to us from your account's email address, and ask us to delete it. If you signed up by phone, give the number, and we will check that it is yours. We delete the account within 10 days.",
        ],
        [
          'What goes',
          "Your account, reviews, photos, bookmarks and location records, and any reward that you haven't collected. The privacy policy lists the little that outlasts an account, and for how long.",
        ],
      ],
    },
  ],
});

export const ko = () => ({
  title: '고객 지원',
  lead: '여기에서 답을 찾지 못했다면 페이지 아래의 연락처로 문의해 주세요.',
  sections: [
    {
      title: '가게에서 메뉴를 받지 못했어요',
      paragraphs: [
        '앱의 교환권, 방문 기록, 가게 화면에서 문제를 신고해 주세요. 답변은 설정의 도움말에서 볼 수 있어요.',
      ],
    },
    {
      title: '부적절하거나 권리를 침해하는 리뷰가 있어요',
      paragraphs: [
        '앱이나 사장님 센터에서 신고해 주세요. 계정이 없다면 가게 이름과 리뷰 날짜를 적어 메일로 보내 주세요.',
      ],
    },
    {
      id: 'delete-account',
      title: '한입 계정을 삭제하고 싶어요',
      facts: [
        [
          '앱에서',
          '설정에서 계정 삭제를 선택해 주세요. 사장님은 사장님 센터에서 삭제할 수 있어요.',
        ],
        [
          '앱 없이',
          '가입한 이메일 주소에서 삭제 요청 메일을 보내 주세요. 휴대폰으로 가입했다면 번호를 알려 주세요. 본인 확인 후 10일 이내에 삭제해 드려요.',
        ],
        [
          '삭제되는 정보',
          '계정, 리뷰, 사진, 북마크, 위치 기록과 쓰지 않은 교환권이 삭제돼요. 삭제 후에도 남는 정보와 그 기간은 개인정보 처리방침에 있어요.',
        ],
      ],
    },
  ],
});
