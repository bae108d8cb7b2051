export const en = ({ reward, hiddenReview }) => ({
  title: "Owners' terms",
  lead: 'Hanip shows your shop to people nearby while you give a menu item away. It costs nothing but the items. These terms are between you and the company that runs Hanip.',
  sections: [
    {
      title: 'Your shop',
      points: [
        'Register only a shop that you run or may act for, and keep its details and prices true.',
        'Customers see it once we have approved it. We check it again when it moves or changes its name or address.',
        'You let us show its details and photos in the app and on its public page. Use only photos that you have the right to.',
      ],
    },
    {
      title: 'Your offers',
      points: [
        'Never ask for a purchase, a review or anything else in return for the item.',
        'Never give alcohol. Mark each menu item that has any.',
        `Give the item to everyone who shows a live reward. A reward is good for ${reward}, even after the offer has ended.`,
        'Quiet hours start offers by themselves, so mark the days when you are closed.',
        'You answer for the items, their safety and the permits that your shop needs.',
      ],
    },
    {
      title: "Customers' data",
      points: [
        "Use a customer's name and visits only to hand the item over and to see how your offers do. Don't copy them or pass them on.",
        'You answer for what is done with your account and your counter devices. Remove a device that you no longer control.',
        'The sales figures that your staff note appear in your results, and are not shown to other shops.',
      ],
    },
    {
      title: 'Reviews',
      points: [
        "You can reply to a review and report it, but can't remove it. Don't review your own shop, or reward or press anyone for a rating.",
        `If a review violates your rights, report it. We may remove it, or hide it for up to ${hiddenReview}.`,
        "What the terms of service don't allow also holds for your shop's texts, photos and replies.",
      ],
    },
    {
      title: 'Ending, changes and disputes',
      paragraphs: [
        'You can close a shop for good, or delete your account, in the owner center. If you break these terms we may remove a photo or reply, suspend or close the shop, or ban the account. You can appeal at the address below.',
        'We promise no number of visitors or sales. We answer for harm that we cause on purpose or through negligence. Changes to these terms appear on this page with their date. The law of the Republic of Korea applies.',
      ],
    },
  ],
});

export const ko = ({ reward, hiddenReview }) => ({
  title: '사장님 이용약관',
  lead: '한입은 메뉴 하나를 무료로 제공하는 동안 가게를 주변 손님에게 알립니다. 메뉴 외에 드는 비용은 없습니다. 이 약관은 사장님과 한입을 운영하는 회사 사이에 적용됩니다.',
  sections: [
    {
      title: '가게',
      points: [
        '직접 운영하거나 권한을 받은 가게만 등록하고, 정보와 가격을 사실대로 유지해야 합니다.',
        '가게는 회사가 승인한 뒤에 손님에게 보입니다. 위치나 이름, 주소가 바뀌면 다시 확인합니다.',
        '회사는 가게 정보와 사진을 앱과 가게의 공개 페이지에 게시할 수 있습니다. 사용할 권리가 있는 사진만 올려야 합니다.',
      ],
    },
    {
      title: '무료 제공',
      points: [
        '메뉴를 주는 조건으로 구매, 리뷰 등 어떤 대가도 요구해서는 안 됩니다.',
        '주류는 제공할 수 없습니다. 술이 들어간 메뉴는 주류로 표시해야 합니다.',
        `유효한 교환권을 보여 주는 모든 손님에게 메뉴를 드려야 합니다. 교환권은 제공이 끝난 뒤에도 발급 후 ${reward} 동안 유효합니다.`,
        '한가한 시간을 정해 두면 제공이 자동으로 시작되므로, 쉬는 날은 미리 표시해야 합니다.',
        '메뉴와 그 안전, 영업에 필요한 인허가에 대한 책임은 사장님에게 있습니다.',
      ],
    },
    {
      title: '손님의 정보',
      points: [
        '손님의 닉네임과 방문 내역은 메뉴 전달과 성과 확인에만 사용하고, 따로 옮겨 적거나 다른 곳에 제공해서는 안 됩니다.',
        '계정과 계산대 기기에서 이루어진 일은 사장님이 책임집니다. 더 이상 관리하지 않는 기기는 연결을 해제해야 합니다.',
        '직원이 기록한 추가 구매 금액은 가게의 성과에 반영되며, 다른 가게에는 보이지 않습니다.',
      ],
    },
    {
      title: '리뷰',
      points: [
        '리뷰에 답글을 달거나 신고할 수 있지만 삭제할 수는 없습니다. 자기 가게에 리뷰를 쓰거나, 별점을 대가로 혜택을 주거나 강요해서는 안 됩니다.',
        `권리를 침해하는 리뷰는 신고해 주세요. 회사는 리뷰를 삭제하거나 최대 ${hiddenReview} 동안 가릴 수 있습니다.`,
        '서비스 이용약관이 금지하는 내용은 가게의 글과 사진, 답글에도 쓸 수 없습니다.',
      ],
    },
    {
      title: '이용 종료, 약관 변경, 분쟁',
      paragraphs: [
        '사장님 센터에서 가게를 영구히 닫거나 계정을 삭제할 수 있습니다. 약관을 어기면 회사는 사진이나 답글을 삭제하고, 가게를 정지하거나 닫고, 계정 이용을 제한할 수 있습니다. 아래 연락처로 이의를 제기할 수 있습니다.',
        '회사는 방문자 수나 매출을 보장하지 않으며, 고의나 과실로 끼친 손해를 배상합니다. 약관이 바뀌면 시행일과 함께 이 페이지에 게시합니다. 이 약관에는 대한민국 법이 적용됩니다.',
      ],
    },
  ],
});
