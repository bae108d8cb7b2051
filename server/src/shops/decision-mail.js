const TEXTS = {
  en: {
    sender: 'Hanip',
    approved: {
      subject: 'Your shop is approved',
      body: 'Customers can find your shop on Hanip. You can start an offer in the Owner Center.',
    },
    lifted: {
      subject: "Your shop's suspension is lifted",
      body: 'Your shop is back on Hanip. You can offer again, and any quiet hours start as before.',
    },
    sentBack: {
      subject: 'Your shop needs a change',
      body: "We can't approve your shop as it is, so it isn't on Hanip for now. Change its details or menu in the Owner Center, and we'll check it again.",
    },
    suspended: {
      subject: 'Your shop is suspended',
      body: "For now your shop can't offer, or change what customers see. Please still hand over any item already claimed.",
    },
    closed: {
      subject: 'Your shop is closed',
      body: 'We have taken your shop off Hanip for good. Please still hand over any item already claimed.',
    },
    photoRemoved: {
      subject: 'We removed a photo',
      body: 'We removed a photo from your shop or its menu. The rest is unchanged.',
    },
    reason: (reason) => `Reason: ${reason}`,
    contact: (email) => `If you have a question, write to ${email}.`,
  },
  ko: {
    sender: '한입',
    approved: {
      subject: '가게가 승인됐어요',
      body: '손님이 한입에서 가게를 찾을 수 있어요. 사장님 센터에서 서비스를 시작해 보세요.',
    },
    lifted: {
      subject: '가게 이용 정지가 풀렸어요',
      body: '가게가 다시 한입에 보여요. 서비스를 시작할 수 있고, 등록해 둔 한가한 시간도 전처럼 시작돼요.',
    },
    sentBack: {
      subject: '가게 정보를 수정해 주세요',
      body: '지금 내용으로는 승인할 수 없어 가게가 한입에 보이지 않아요. 사장님 센터에서 가게 정보나 메뉴를 수정하시면 다시 확인할게요.',
    },
    suspended: {
      subject: '가게 이용이 정지됐어요',
      body: '지금은 서비스를 시작하거나 손님에게 보이는 내용을 바꿀 수 없어요. 이미 인증한 손님께는 메뉴를 드려 주세요.',
    },
    closed: {
      subject: '가게 이용이 종료됐어요',
      body: '가게를 한입에서 영구히 내렸어요. 이미 인증한 손님께는 메뉴를 드려 주세요.',
    },
    photoRemoved: {
      subject: '사진을 삭제했어요',
      body: '가게 또는 메뉴 사진 한 장을 삭제했어요. 나머지는 그대로예요.',
    },
    reason: (reason) => `사유: ${reason}`,
    contact: (email) => `문의: ${email}`,
  },
};

// The shop's name stays out of the subject, where a mail reader would decode one like =?utf-8?…?=.
export function decisionMail(language, { decision, shopName, reason, contactEmail }) {
  const texts = TEXTS[language];
  const { subject, body } = texts[decision];
  const paragraphs = [shopName, body, reason && texts.reason(reason), texts.contact(contactEmail)];
  return { subject: `[${texts.sender}] ${subject}`, text: paragraphs.filter(Boolean).join('\n\n') };
}
