export const en = ({ cooldown, kept }) => ({
  title: 'Privacy policy',
  lead: 'Hanip keeps what it needs to run the service, sells none of it, and uses no cookies, advertising ids or trackers.',
  sections: [
    {
      title: 'Kept until you delete your account',
      facts: [
        [
          'Your account',
          'Your email address or phone number, display name, language and scrambled password, to sign you in and tell you of our decisions. Also each agreement that you gave or declined, with its version and time.',
        ],
        [
          'Your visits',
          "The shop, item, time and code, who marked it received, and what the staff noted that you also spent. They make your history and the shop's results.",
        ],
        [
          'Your reviews and bookmarks',
          'Reviews and their photos, which lose their location data. Also your bookmarks, the reviews that you report and the authors whom you hide. Drafts stay on your phone.',
        ],
      ],
    },
    {
      title: 'Kept for a set time',
      facts: [
        [
          'Your position',
          `Where you verified a visit, for ${kept.position}. The time and purpose of each use, for ${kept.locationUse}. The location terms say more.`,
        ],
        [
          'Sign-ins and alerts',
          `A sign-in, with the phone's alert address and language, until you sign out or for ${kept.signIn}. Which alerts we sent, for ${kept.sentAlert}, so that none comes twice.`,
        ],
        [
          'Guards against abuse',
          `A code for ${kept.code}, and counts of tries by account and IP address for up to a day, all scrambled.`,
        ],
      ],
    },
    {
      title: 'What outlasts an account',
      facts: [
        [
          'Visits, without you',
          "A shop keeps each visit's item, time, code, visit count and sales figure, with no name or position.",
        ],
        [
          'Problem reports',
          `Each report and our answer, for ${kept.problem}, as a record of consumer complaints. It keeps your words, but no link to your deleted account.`,
        ],
        [
          'A scrambled email or number',
          `Until ${cooldown} after your last visit, or for ${kept.ban} if you were banned, to stop a new sign-up in that time.`,
        ],
        [
          'Messages about our decisions',
          `The words of each mail or text, with your account's id but not your email or number, until ${kept.sentMail} after we send it or stop trying to.`,
        ],
        [
          "Our staff's activity",
          `Who saw or changed which account's data, when and why, for ${kept.activity}.`,
        ],
        [
          "An owner's shops",
          "A shop's name, address, position, hours, entrance note, menu and offers stay as part of its customers' history. Its phone, business number and photos, which we use to check and show it, go with the owner's account, as do its replies.",
        ],
      ],
    },
    {
      id: 'shops',
      title: 'What a shop sees of you',
      facts: [
        [
          'Who',
          "The owner and staff of a shop where you verify a visit, on their own devices and the shop's counter devices.",
        ],
        [
          'What',
          "Your display name, the visit's item, time and code, and how many times you have come. Never your email, number or coordinates.",
        ],
        ['Why', 'To hand you the item, and to see how its offers do.'],
        ['For how long', 'Until you delete your account.'],
        [
          'If you decline',
          "You may, but then you can't use the app, since a shop must know whom it is serving.",
        ],
      ],
    },
    {
      title: 'Who else handles your data',
      points: [
        'Other users and the shop see your reviews, with your display name.',
        'Our hosting, mail and text-message providers store or carry data on our behalf. Write to us for their names.',
        "While alerts are on, each one passes over the network to Apple Inc. or Google LLC, in the United States, with your phone's alert address. They hold it until it is delivered or the offer ends. Turn alerts off to stop this.",
        'Otherwise we give your data out only when the law requires it.',
      ],
    },
    {
      title: 'How we protect and erase it',
      points: [
        "Connections are encrypted, and passwords and sign-ins are stored in a form that can't be read back.",
        'Each of our staff has an account of their own, with a second factor, and what they see or change is recorded.',
        'A record is deleted automatically when its time is up, and an account as soon as you delete it. Copies in backups go when those backups expire.',
      ],
    },
    {
      title: 'Your rights',
      paragraphs: [
        'In Settings you can change your name, withdraw your consent to alerts and delete your account. Write to us to see, correct or erase your data, or to stop its use. We answer, and send a copy if you ask, within 10 days.',
        'You can also turn to the Personal Information Infringement Report Center (118) or the Personal Information Dispute Mediation Committee (1833-6972).',
      ],
    },
  ],
});

export const ko = ({ cooldown, kept }) => ({
  title: '개인정보 처리방침',
  lead: '한입은 서비스에 필요한 정보만 보관하고 판매하지 않으며, 쿠키나 광고 식별자, 추적 도구를 사용하지 않습니다.',
  sections: [
    {
      title: '계정을 삭제할 때까지 보관하는 정보',
      facts: [
        [
          '계정',
          '로그인과 처리 결과 안내를 위해 이메일 주소 또는 휴대폰 번호, 닉네임, 언어, 암호화한 비밀번호를 보관합니다. 동의와 거부 내역도 버전, 일시와 함께 보관합니다.',
        ],
        [
          '방문',
          '방문 기록과 가게 통계를 위해 가게, 메뉴, 시각, 확인 번호, 수령을 표시한 쪽, 직원이 기록한 추가 구매 금액을 보관합니다.',
        ],
        [
          '리뷰와 북마크',
          '리뷰와 사진(위치 정보는 제거), 북마크, 신고한 리뷰, 숨긴 작성자를 보관합니다. 쓰던 리뷰는 휴대폰에만 저장됩니다.',
        ],
      ],
    },
    {
      title: '정해진 기간 동안 보관하는 정보',
      facts: [
        [
          '위치',
          `방문을 인증한 위치는 ${kept.position}, 위치를 이용한 일시와 목적은 ${kept.locationUse} 동안 보관합니다. 자세한 내용은 위치기반서비스 이용약관에 있습니다.`,
        ],
        [
          '로그인과 알림',
          `로그인 정보와 휴대폰의 알림 토큰, 언어 설정은 로그아웃할 때까지 최대 ${kept.signIn} 동안 보관합니다. 알림 발송 내역은 중복 발송을 막기 위해 ${kept.sentAlert} 동안 보관합니다.`,
        ],
        [
          '부정 이용 방지',
          `인증번호는 ${kept.code}, 계정과 IP 주소별 시도 횟수는 최대 하루 동안 알아볼 수 없는 형태로 보관합니다.`,
        ],
      ],
    },
    {
      title: '계정을 삭제한 뒤에도 남는 정보',
      facts: [
        [
          '익명 처리한 방문',
          '가게에는 메뉴, 시각, 확인 번호, 방문 횟수, 추가 구매 금액이 닉네임과 위치 없이 남습니다.',
        ],
        [
          '문제 신고',
          `소비자 불만 처리 기록으로 신고 내용과 답변을 ${kept.problem} 동안 보관합니다. 작성한 내용은 남지만 삭제한 계정과의 연결은 끊어집니다.`,
        ],
        [
          '알아볼 수 없게 바꾼 이메일 또는 번호',
          `재가입을 제한하기 위해 마지막 방문 후 ${cooldown}까지, 이용이 제한된 계정은 ${kept.ban} 동안 보관합니다.`,
        ],
        [
          '처리 결과 안내',
          `이메일이나 문자의 내용과 계정 식별번호를 발송을 마치거나 중단한 뒤 ${kept.sentMail} 동안 보관합니다. 이메일 주소와 휴대폰 번호는 남기지 않습니다.`,
        ],
        [
          '운영자 접속 기록',
          `누가 언제 어떤 계정의 정보를 왜 조회하거나 변경했는지를 ${kept.activity} 동안 보관합니다.`,
        ],
        [
          '사장님의 가게',
          '상호, 주소, 위치, 영업시간, 입구 안내, 메뉴, 서비스 내역은 손님의 방문 기록과 함께 남습니다. 가게 심사와 소개에 쓰는 전화번호, 사업자등록번호, 사진과 리뷰에 단 답글은 계정과 함께 삭제합니다.',
        ],
      ],
    },
    {
      id: 'shops',
      title: '가게에 제공하는 정보(제3자 제공)',
      facts: [
        ['제공받는 자', '회원이 방문을 인증한 가게의 사장님과 직원(가게의 계산대 기기 포함)'],
        [
          '항목',
          '닉네임, 메뉴, 방문 시각, 확인 번호, 방문 횟수. 이메일, 휴대폰 번호, 좌표는 제공하지 않습니다.',
        ],
        ['목적', '메뉴 전달과 가게의 성과 확인'],
        ['보유 기간', '계정을 삭제할 때까지'],
        [
          '동의를 거부할 권리',
          '동의를 거부할 수 있습니다. 다만 가게가 손님을 확인할 수 없으므로 앱을 이용할 수 없습니다.',
        ],
      ],
    },
    {
      title: '공개, 처리 위탁, 국외 이전',
      points: [
        '리뷰는 닉네임과 함께 다른 회원과 가게에 공개됩니다.',
        '서버 호스팅, 이메일 발송, 문자 발송 업체가 회사를 대신해 정보를 보관하거나 전달합니다. 업체명은 아래 연락처로 문의하면 알려 드립니다.',
        '알림을 켜 두면 발송할 때마다 알림 내용과 알림 토큰이 네트워크를 통해 미국의 Apple Inc. 또는 Google LLC로 이전되고, 전달되거나 무료 제공이 끝날 때까지 보관됩니다. 알림을 끄면 이전되지 않습니다.',
        '그 밖에는 법령이 요구하는 경우에만 정보를 제공합니다.',
      ],
    },
    {
      title: '안전성 확보 조치와 파기',
      points: [
        '통신은 암호화하고, 비밀번호와 로그인 정보는 복원할 수 없는 형태로 저장합니다.',
        '운영자는 각자의 계정과 2단계 인증을 사용하며, 조회와 변경 내역이 기록됩니다.',
        '보유 기간이 지난 정보는 자동으로, 삭제한 계정은 즉시 파기합니다. 백업에 남은 사본은 백업이 만료될 때 파기됩니다.',
      ],
    },
    {
      title: '회원의 권리와 행사 방법',
      paragraphs: [
        '설정에서 닉네임을 바꾸고, 알림 수신 동의를 철회하고, 계정을 삭제할 수 있습니다. 열람, 정정, 삭제, 처리 정지는 아래 연락처로 요구할 수 있으며, 10일 이내에 답변하고 원하면 사본을 보내 드립니다.',
        '개인정보침해 신고센터(118)나 개인정보 분쟁조정위원회(1833-6972)에도 도움을 요청할 수 있습니다.',
      ],
    },
  ],
});
