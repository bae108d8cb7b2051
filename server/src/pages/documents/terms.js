export const en = ({ distance, cooldown, reward, hiddenReview, kept }) => ({
  title: 'Terms of service',
  lead: 'Hanip shows you shops that are giving a menu item away. These terms are between you and the company that runs Hanip.',
  sections: [
    {
      title: 'Your account',
      points: [
        'You must be 14 or older. Hanip is free to use.',
        'Have one account, and keep it to yourself.',
        `You can delete it in Settings at any time. You can sign up again ${cooldown} after your last visit.`,
      ],
    },
    {
      title: 'Free items',
      points: [
        'A shop chooses the item, the hours and how many to give, and may end its offer at any time. Nothing is held for you on your way.',
        `To verify a visit, scan the shop's code within ${distance} of it, once in ${cooldown} at each shop. You then have ${reward} to collect the item.`,
        'You never have to buy anything or write a review.',
        "The shop makes and gives the item, and answers for it. Ask the staff about allergies. If you aren't served, report the problem in the app.",
      ],
    },
    {
      title: "What isn't allowed",
      paragraphs: ['We tolerate none of these, in a review, a photo, a name or anywhere else:'],
      points: [
        'Abuse, threats, harassment or hate',
        'Sexual, violent or unlawful content',
        'False claims, spam or advertising',
        "Other people's personal details, or work that you have no right to use",
        "Faking your position, passing on a shop's code, or using several accounts to get more",
      ],
    },
    {
      id: 'reviews',
      title: 'Review rules',
      points: [
        'Only someone with a verified visit can write a review, one for each visit. A visit that expired without its item being collected can no longer be reviewed. Owners may not review their own shops.',
        'Every review says which item its author got free or was offered, and whether it was edited.',
        "Reviews are shown newest first. A shop's rating is the plain average of their stars, from 1 to 5. No rating earns you anything.",
        'Your review is yours. You let us show it in Hanip with your display name until you delete it or your account.',
        "A shop can reply to a review and report it, but can't remove it. You can report one too, and hide its author.",
        "We remove a review or reply that breaks these terms, and never one for being critical. A visit whose review was removed can't be reviewed again.",
        `If someone claims that a review violates their rights, we may hide it for up to ${hiddenReview}. A notice takes its place, it doesn't count in the rating, and we tell its author and whoever reported it.`,
        'To object to a decision, write to the address below.',
      ],
    },
    {
      title: 'Bans',
      paragraphs: [
        `We may ban an account that breaks these terms. A ban ends its sign-ins, and outlasts the account's deletion by up to ${kept.ban}. You can appeal at the address below.`,
      ],
    },
    {
      title: 'Changes and disputes',
      paragraphs: [
        'Hanip may be unavailable at times, and may close in an area. We answer for harm that we cause on purpose or through negligence. When these terms change, the app asks for your agreement again, and you may leave instead.',
        'The law of the Republic of Korea applies, and its Civil Procedure Act decides the court.',
      ],
    },
  ],
});

export const ko = ({ distance, cooldown, reward, hiddenReview, kept }) => ({
  title: '서비스 이용약관',
  lead: '한입은 메뉴 하나를 무료로 드리는 가게를 알려 주는 서비스입니다. 이 약관은 회원과 한입을 운영하는 회사 사이에 적용됩니다.',
  sections: [
    {
      title: '계정',
      points: [
        '만 14세 이상만 가입할 수 있으며, 이용료는 없습니다.',
        '계정은 한 사람이 하나만 만들고, 본인만 사용해야 합니다.',
        `설정에서 언제든 계정을 삭제할 수 있습니다. 마지막 방문 후 ${cooldown}이 지나면 다시 가입할 수 있습니다.`,
      ],
    },
    {
      title: '무료 메뉴',
      points: [
        '메뉴와 시간, 수량은 가게가 정하며, 가게는 언제든 제공을 마칠 수 있습니다. 가는 동안 메뉴를 맡아 두지는 않습니다.',
        `가게에서 ${distance} 이내에 있을 때 가게의 QR 코드를 스캔하면 방문이 인증됩니다. 같은 가게에서는 ${cooldown}에 한 번 인증할 수 있고, 인증 후 ${reward} 안에 메뉴를 받아야 합니다.`,
        '다른 것을 구매하거나 리뷰를 쓸 의무는 없습니다.',
        '메뉴는 가게가 만들어 제공하고 그에 대한 책임도 가게가 집니다. 알레르기는 직원에게 문의해 주세요. 메뉴를 받지 못했다면 앱에서 문제를 신고할 수 있습니다.',
      ],
    },
    {
      title: '금지하는 내용과 행위',
      paragraphs: ['리뷰, 사진, 닉네임 등 어디에서도 다음을 허용하지 않습니다.'],
      points: [
        '욕설, 협박, 괴롭힘, 혐오 표현',
        '음란하거나 폭력적이거나 불법인 내용',
        '허위 사실, 도배, 광고',
        '다른 사람의 개인정보나 사용할 권리가 없는 저작물',
        '위치 조작, 가게 QR 코드 유포, 여러 계정을 이용한 중복 수령',
      ],
    },
    {
      id: 'reviews',
      title: '리뷰 운영 기준',
      points: [
        '리뷰는 방문을 인증한 회원만 방문마다 하나씩 쓸 수 있습니다. 메뉴를 받지 않은 채 만료된 방문에는 쓸 수 없고, 사장님은 자기 가게에 쓸 수 없습니다.',
        '모든 리뷰에는 작성자가 무료로 받았거나 받을 수 있었던 메뉴와 수정 여부가 표시됩니다.',
        '리뷰는 최신순으로 보이며, 가게 평점은 별점(1~5점)의 단순 평균입니다. 별점에 따른 혜택은 없습니다.',
        '리뷰의 권리는 작성자에게 있습니다. 리뷰나 계정을 삭제할 때까지 닉네임과 함께 한입에 게시됩니다.',
        '가게는 리뷰에 답글을 달거나 신고할 수 있지만 삭제할 수는 없습니다. 회원도 리뷰를 신고하고 작성자를 숨길 수 있습니다.',
        '회사는 이 약관을 어긴 리뷰와 답글을 삭제하며, 비판적이라는 이유로는 삭제하지 않습니다. 리뷰가 삭제 조치된 방문에는 다시 쓸 수 없습니다.',
        `권리 침해 신고가 있으면 리뷰를 최대 ${hiddenReview} 동안 가릴 수 있습니다. 그동안 그 자리에 안내문을 표시하고 평점에서 제외하며, 작성자와 신고자에게 알립니다.`,
        '조치에 이의가 있으면 아래 연락처로 알려 주세요.',
      ],
    },
    {
      title: '이용 제한',
      paragraphs: [
        `약관을 어긴 계정은 이용을 제한할 수 있습니다. 제한된 계정은 로그아웃되며, 계정을 삭제해도 최대 ${kept.ban} 동안 다시 가입할 수 없습니다. 아래 연락처로 이의를 제기할 수 있습니다.`,
      ],
    },
    {
      title: '약관 변경과 분쟁',
      paragraphs: [
        '서비스는 일시 중단되거나 일부 지역에서 종료될 수 있습니다. 회사는 고의나 과실로 끼친 손해를 배상합니다. 약관이 바뀌면 앱에서 다시 동의를 받으며, 동의하지 않으면 탈퇴할 수 있습니다.',
        '이 약관에는 대한민국 법이 적용되고, 관할 법원은 민사소송법에 따릅니다.',
      ],
    },
  ],
});
