import { REVIEW_HIDDEN_DAYS, SHOP_TIME_ZONE } from '@hanip/rules';

const TEXTS = {
  en: {
    smsSubject: 'Hanip',
    author: {
      subject: 'Your Hanip review is hidden for now',
      sms: `Your review is hidden for ${REVIEW_HIDDEN_DAYS} days. See History.`,
      opening: (shopName, date) =>
        `We received a claim about your review of ${shopName}, and have hidden the review until ${date}.`,
      closing: (contact) => `If you disagree, write to ${contact}.`,
    },
    reporter: {
      subject: 'The Hanip review you reported is hidden for now',
      sms: `The review you reported is hidden for ${REVIEW_HIDDEN_DAYS} days.`,
      opening: (shopName, date) =>
        `You reported a review of ${shopName}. We have hidden it until ${date}, and told its author.`,
      closing: (contact) => `If you have more to tell us, write to ${contact}.`,
    },
    meanwhile:
      "A notice takes its place, and it doesn't count in the rating. It then comes back, unless we remove it.",
  },
  ko: {
    smsSubject: '한입',
    author: {
      subject: '[한입] 작성하신 리뷰가 임시로 가려졌어요',
      sms: `작성하신 리뷰가 신고로 ${REVIEW_HIDDEN_DAYS}일간 가려져요. 앱의 방문 기록에서 확인해 주세요.`,
      opening: (shopName, date) =>
        `${shopName}에 남기신 리뷰에 신고가 접수되어 ${date}까지 리뷰를 가렸어요.`,
      closing: (contact) => `이의가 있으시면 메일로 알려 주세요: ${contact}`,
    },
    reporter: {
      subject: '[한입] 신고하신 리뷰를 임시로 가렸어요',
      sms: `신고하신 리뷰를 ${REVIEW_HIDDEN_DAYS}일간 가렸어요.`,
      opening: (shopName, date) =>
        `신고하신 ${shopName}의 리뷰를 ${date}까지 가리고 작성자에게 알렸어요.`,
      closing: (contact) => `덧붙일 내용이 있으시면 메일로 알려 주세요: ${contact}`,
    },
    meanwhile:
      '그동안 리뷰 자리에는 안내문이 표시되고 평점에서도 빠져요. 삭제되지 않은 리뷰는 기간이 끝나면 다시 공개돼요.',
  },
};

// `side` is 'author' or 'reporter'. Neither is told who the other is.
export function hidingMail(language, { user, side, shop, until, contactEmail }) {
  const { smsSubject, meanwhile, [side]: texts } = TEXTS[language];
  // An account with no email gets an SMS, which must stay within 60 characters.
  if (!user.email) return { subject: smsSubject, text: texts.sms };

  const date = until.toLocaleDateString(language, { dateStyle: 'long', timeZone: SHOP_TIME_ZONE });
  const paragraphs = [texts.opening(shop.name, date), meanwhile, texts.closing(contactEmail)];
  return { subject: texts.subject, text: paragraphs.join('\n\n') };
}
