export const en = ({ distance, kept }) => ({
  title: 'Location terms',
  lead: 'Hanip uses your position only while the app is open, and only if you agree and your phone allows it. The service is free, and for people aged 14 or older.',
  sections: [
    {
      title: 'What we use it for',
      facts: [
        [
          'Shops nearby',
          "To centre the map, show distances and sort shops. The app sends us the map's area or your position to find them, and we keep neither.",
        ],
        [
          'Verifying a visit',
          `To check that you are within ${distance} of the shop when you scan its code.`,
        ],
      ],
    },
    {
      title: 'What we keep',
      facts: [
        [
          'Where you verified a visit',
          `${kept.position}, to settle a dispute about it. The coordinates are then erased. Those of a refused attempt are never stored.`,
        ],
        [
          'A record of each use',
          `${kept.locationUse}, as Article 16 of the Location Information Act requires. It has the time and purpose, and no coordinates.`,
        ],
      ],
    },
    {
      title: 'Who sees it',
      paragraphs: [
        'We give your coordinates to nobody, shops included. A shop sees that you visited it, and when. The map itself is drawn by Apple or Google, who receive the area that it shows.',
      ],
    },
    {
      title: 'Your rights',
      points: [
        'See the record in the app, under Settings and then Location use. Ask us to correct it if it is wrong.',
        "Pause the use of your position at any time, with your phone's location switch for Hanip. You can still browse, but can't verify a visit.",
        'Withdraw your consent by deleting your account, or by asking us to delete it. Your coordinates and the record are then erased at once.',
      ],
    },
    {
      title: 'Damages and disputes',
      paragraphs: [
        "If we harm you by breaking the Location Information Act, you may claim damages. If we can't settle a dispute, either of us may take it to the Korea Media and Communications Commission or the Personal Information Dispute Mediation Committee.",
        'Our privacy officer is also in charge of location information. When these terms change, the app asks for your agreement again.',
      ],
    },
  ],
});

export const ko = ({ distance, kept }) => ({
  title: '위치기반서비스 이용약관',
  lead: '한입은 회원이 동의하고 휴대폰에서 허용한 경우에, 앱이 열려 있는 동안에만 위치를 이용합니다. 서비스는 무료이며 만 14세 이상에게 제공됩니다.',
  sections: [
    {
      title: '서비스 내용과 이용 목적',
      facts: [
        [
          '주변 가게 표시',
          '지도의 중심을 맞추고, 거리를 표시하고, 가게를 가까운 순으로 보여 줍니다. 이를 위해 지도 범위나 현재 위치를 전송받지만 보관하지 않습니다.',
        ],
        ['방문 인증', `QR 코드를 스캔할 때 가게에서 ${distance} 이내에 있는지 확인합니다.`],
      ],
    },
    {
      title: '보유 목적과 기간',
      facts: [
        [
          '방문을 인증한 위치',
          `방문에 관한 분쟁을 확인하기 위해 ${kept.position} 동안 보관한 뒤 좌표를 파기합니다. 인증에 실패한 위치는 저장하지 않습니다.`,
        ],
        [
          '위치정보 이용사실 확인자료',
          `위치정보법 제16조에 따라 자동으로 기록해 ${kept.locationUse} 동안 보관합니다. 일시와 목적만 남고 좌표는 남지 않습니다.`,
        ],
      ],
    },
    {
      title: '제3자 제공',
      paragraphs: [
        '회사는 좌표를 가게를 비롯한 누구에게도 제공하지 않습니다. 가게는 회원이 그 가게를 방문한 사실과 시각을 볼 수 있습니다. 지도는 Apple 또는 Google이 그리며, 이때 화면에 보이는 범위가 전달됩니다.',
      ],
    },
    {
      title: '회원의 권리와 행사 방법',
      points: [
        '앱의 설정 > 위치정보 이용 내역에서 확인자료를 열람할 수 있고, 오류가 있으면 정정을 요구할 수 있습니다.',
        '휴대폰 설정에서 한입의 위치 권한을 끄면 언제든 이용을 일시 중지할 수 있습니다. 가게는 계속 볼 수 있지만 방문 인증은 할 수 없습니다.',
        '계정을 직접 삭제하거나 회사에 삭제를 요청해 동의를 철회할 수 있습니다. 이때 좌표와 확인자료를 지체 없이 파기합니다.',
      ],
    },
    {
      title: '손해배상과 분쟁 조정',
      paragraphs: [
        '회사가 위치정보법을 위반해 손해를 입었다면 배상을 청구할 수 있습니다. 협의가 되지 않으면 방송미디어통신위원회에 재정을, 개인정보 분쟁조정위원회에 조정을 신청할 수 있습니다.',
        '위치정보 관리책임자는 개인정보 보호책임자가 겸합니다. 약관이 바뀌면 앱에서 다시 동의를 받습니다.',
      ],
    },
  ],
});
